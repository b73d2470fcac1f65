import { useEffect, useState } from 'react';
import { Text } from 'react-native';

import type { DevEnvironment } from '../createDevEnvironment';
import type { DevMail } from '../devApi';
import { formatUtcTime } from './ClockSection';
import { PanelSection } from './PanelSection';
import { panelStyles } from './panelStyles';

const MAX_ITEM_COUNT = 3;

export function MailSection({ environment: { controls } }: { environment: DevEnvironment }) {
  const [messages, setMessages] = useState<DevMail[]>([]);
  useEffect(() => void controls.getMail().then(setMessages, console.warn), [controls]);

  return (
    <PanelSection title={`Received mail (${messages.length})`}>
      {messages.slice(0, MAX_ITEM_COUNT).map(({ to, subject, text }, index) => (
        <Text key={index} selectable style={panelStyles.text}>
          {`${to}: ${index === 0 ? text.trim() : subject}`}
        </Text>
      ))}
    </PanelSection>
  );
}

export function AlertSection({ environment }: { environment: DevEnvironment }) {
  const { notificationLog, spokenTexts, controls } = environment;
  const delivered = notificationLog.deliveredNotifications;
  const pending = notificationLog.getPendingNotifications();

  return (
    <PanelSection
      title={`Alerts (${delivered.length} delivered, ${pending.length} pending)`}
      actions={delivered.slice(-MAX_ITEM_COUNT).map((notification) => ({
        label: `Open “${notification.title}”`,
        run: () => controls.tapNotification(notification),
      }))}
    >
      {pending.slice(0, MAX_ITEM_COUNT).map(({ id, triggerTime, title }) => (
        <Text key={id} style={panelStyles.text}>{`${formatUtcTime(triggerTime)}  ${title}`}</Text>
      ))}
      {spokenTexts.length > 0 && (
        <Text style={panelStyles.text}>{`Last spoken: ${spokenTexts.at(-1)}`}</Text>
      )}
    </PanelSection>
  );
}
