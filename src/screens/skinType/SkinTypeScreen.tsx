import { useState } from 'react';

import { describeError } from '../../components/describeError';
import { ShadeNotice } from '../../components/skin/ShadeNotice';
import { useSaveSkinProfile } from '../../components/skin/useSaveSkinProfile';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SPACING } from '../../constants/metrics';
import { getLatestTanLevel } from '../../engine/plan/planStart';
import { useRecords } from '../../state/records/useRecords';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';
import { SelfieOffer } from './SelfieOffer';
import { SkinTypeOptions } from './SkinTypeOptions';
import { TanLevelCard } from './TanLevelCard';

export function SkinTypeScreen() {
  const profile = useSkinProfile();
  const checkIns = useRecords('checkIn');
  const [fitzpatrick, setFitzpatrick] = useState(profile?.fitzpatrick ?? null);
  const [tanLevel, setTanLevel] = useState(profile ? getLatestTanLevel(profile, checkIns) : 0);
  const { saveProfile, isSaving, error } = useSaveSkinProfile();
  const isDarkerThanSaved = profile && fitzpatrick && fitzpatrick > profile.fitzpatrick;

  function saveSelection() {
    if (fitzpatrick === null) return;
    const undertone = profile?.undertone ?? 'neutral';
    saveProfile({ fitzpatrick, undertone, tanLevel, aiFitzpatrick: null, photo: null });
  }

  const footer = (
    <>
      {error && <NoticeBanner tone="danger" message={describeError(error)} />}
      {isDarkerThanSaved && (
        <NoticeBanner tone="warning" message="A darker type lengthens your sessions." />
      )}
      <ActionButton
        label="Save"
        disabled={fitzpatrick === null}
        isBusy={isSaving}
        onPress={saveSelection}
      />
    </>
  );
  return (
    <ScreenFrame header={<ScreenHeader title="Skin type" />} footer={footer}>
      <FlexColumn gap="tiny" style={{ marginBottom: SPACING.tiny }}>
        <AppText role="heading" variant="title">
          How does your skin react?
        </AppText>
        <AppText color="secondaryText">
          Think of the first strong sun of summer, without sunscreen. If in doubt, pick the lighter.
        </AppText>
      </FlexColumn>
      <SkinTypeOptions value={fitzpatrick} onChange={setFitzpatrick} />
      {fitzpatrick && <ShadeNotice fitzpatrick={fitzpatrick} />}
      <SelfieOffer />
      <TanLevelCard tanLevel={tanLevel} onChange={setTanLevel} />
    </ScreenFrame>
  );
}
