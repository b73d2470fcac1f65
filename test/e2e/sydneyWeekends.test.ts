import { expect, test } from 'vitest';

import { openPhone } from './openPhone';
import { startTrial } from './steps/accessSteps';
import { closeStampDialog } from './steps/planSteps';
import { completeSession, finishSession, startSession } from './steps/sessionSteps';
import { advanceMinutes, lockPhoneUntil } from './steps/timeSteps';

// Below UV 7 the base of type V is the 30-minute maximum, and a single session is 60% of it.
const SIDE_MINUTES = 18;

test('type V tans at weekends without a plan until the trial ends mid-session', async () => {
  const phone = await openPhone({ now: '2027-02-06T09:30:00+11:00', location: 'sydney' });
  const { controls } = phone;

  await phone.runStep('picking a skin type is free and gives a time to burn', async () => {
    await phone.tapButton('Pick my skin type');
    await phone.selectOption(/^Type 5/);
    await phone.tapButton('Save');
    await phone.expectLabel(/^Time to burn: /);
  });

  await phone.runStep('the trial starts and opens a single session', async () => {
    await phone.openTab('Plan');
    await phone.tapButton('Start a single session');
    await startTrial(phone, 'noah@example.com');
    await phone.expectText('Single session');
  });

  await phone.runStep('Saturday: the flip alert reaches a locked phone', async () => {
    await startSession(phone, SIDE_MINUTES);
    await controls.lockPhone();
    await advanceMinutes(phone, SIDE_MINUTES + 3);
    expect(await controls.getDeliveredNotifications()).toContainEqual(
      expect.objectContaining({
        title: 'Time to flip',
        triggerTime: Date.parse('2027-02-06T09:50:00+11:00'),
      }),
    );
    await controls.unlockPhone();
    await phone.expectText('Face down');
    await phone.expectLabel('15 minutes 0 seconds left');
    await advanceMinutes(phone, 15);
    await finishSession(phone, SIDE_MINUTES);
    await closeStampDialog(phone, 'First Session');
  });

  await phone.runStep('Sunday: a swim pauses the timer and asks for sunscreen', async () => {
    await lockPhoneUntil(phone, '2027-02-07T09:00:00+11:00');
    await phone.openTab('Today');
    await phone.tapButton('Single session');
    await startSession(phone, SIDE_MINUTES);
    await advanceMinutes(phone, 10);
    await phone.tapButton('Swim');
    await phone.expectText('Swimming');
    await advanceMinutes(phone, 15);
    await phone.tapButton('Back in the shade');
    await phone.tapButton('I’ve reapplied');
    await phone.tapButton('Resume');
    await phone.expectText('Face up');
    await phone.expectLabel('8 minutes 0 seconds left');
    await advanceMinutes(phone, 8 + SIDE_MINUTES);
    await finishSession(phone, SIDE_MINUTES);
    await closeStampDialog(phone, '60 Total Minutes');
    await phone.openTab('Tracker');
    await phone.expectLabel('Minutes: 72');
  });

  await phone.runStep(
    'next Saturday: the trial ends at 09:30, and the session goes on',
    async () => {
      await lockPhoneUntil(phone, '2027-02-13T09:15:00+11:00');
      await phone.openTab('Today');
      await phone.tapButton('Single session');
      await completeSession(phone, SIDE_MINUTES);
      await phone.expectLabel(/^Plan your tan.*Needs a subscription$/);
    },
  );

  await phone.runStep('the history stays, and a new session opens the Paywall', async () => {
    await phone.openTab('Passport');
    await phone.expectLabel('Total minutes: 108');
    await phone.expectLabel('Best streak: 2 days');
    await phone.expectLabel('SPF use: 100%');
    await phone.openTab('Plan');
    await phone.tapButton('Start a single session');
    await phone.expectText('Your free trial ended');
    await phone.expectText('Subscribe');
  });
});
