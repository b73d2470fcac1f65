import { SPACING } from '../../constants/metrics';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { FlexColumn } from './Flex';
import type { IconName } from './IconGlyph';
import { StateIllustration } from './StateIllustration';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ActionButtonProps;
  secondaryAction?: ActionButtonProps;
}

/** An empty, error, offline, denied or locked state: an illustration, a sentence and an action. */
export function StateMessage({ icon, title, message, action, secondaryAction }: StateMessageProps) {
  return (
    <FlexColumn
      justify="center"
      gap="gutter"
      style={{ flexGrow: 1, paddingVertical: SPACING.item }}
    >
      <StateIllustration icon={icon} />
      <FlexColumn gap="small" aria-live="polite" style={{ paddingHorizontal: SPACING.small }}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </FlexColumn>
      <FlexColumn gap="small">
        {action && <ActionButton {...action} />}
        {secondaryAction && <ActionButton variant="link" {...secondaryAction} />}
      </FlexColumn>
    </FlexColumn>
  );
}
