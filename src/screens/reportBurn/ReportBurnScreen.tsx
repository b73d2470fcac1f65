import { useState } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateIllustration } from '../../components/ui/StateIllustration';
import { SPACING } from '../../constants/metrics';
import { BURN_REDNESS } from '../../engine/checkIn/skinReports';
import { useRednessAnswer } from '../../state/checkIn/useRednessAnswer';
import { useLocalDay } from '../../state/location/useLocalDay';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { DoctorNotice } from '../checkIn/BurnAdvice';
import { SkinReportResult } from '../checkIn/SkinReportResult';
import { SorenessChoice } from '../checkIn/SorenessChoice';

export function ReportBurnScreen() {
  const { today } = useLocalDay();
  const date = useActivePlan()?.today?.date ?? today;
  const [answer, setAnswer] = useState(BURN_REDNESS);
  const { redness, changes, saveAnswer } = useRednessAnswer(date);
  const header = <ScreenHeader kind="sheet" title="I’m burned" />;

  if (changes) {
    return <SkinReportResult header={header} date={date} redness={redness} changes={changes} />;
  }
  return (
    <ScreenFrame
      header={header}
      footer={<ActionButton label="Report the burn" onPress={() => saveAnswer(answer)} />}
    >
      <StateIllustration icon="flame-outline" />
      <FlexColumn gap="small" style={{ marginBottom: SPACING.small }}>
        <AppText role="heading" variant="title" align="center">
          Get into the shade
        </AppText>
        <AppText color="secondaryText" align="center">
          Reporting a burn stops sessions today and tomorrow, and shortens the ones after. It can’t
          be undone.
        </AppText>
      </FlexColumn>
      <SorenessChoice minRedness={BURN_REDNESS} redness={answer} onChange={setAnswer} />
      {answer > BURN_REDNESS && <DoctorNotice />}
    </ScreenFrame>
  );
}
