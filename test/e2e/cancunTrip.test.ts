import { test } from 'vitest';

import { openPhone, type Phone } from './openPhone';
import { startTrial } from './steps/accessSteps';
import { closeStampDialog, expectPlanDays, selectCity } from './steps/planSteps';
import { completeSession } from './steps/sessionSteps';
import { lockPhoneUntil, openNextAlert } from './steps/timeSteps';

async function submitCheckIn(phone: Phone, sorenessAnswer: RegExp) {
  await phone.selectOption(sorenessAnswer);
  await phone.tapButton('Take today’s photo');
  await phone.tapButton('Take photo');
}

// Cancún's windows peak at UV 6, so the base of type II is round(8 × 10 / 6) = 13 minutes a side.
test('type II finishes seven days in Cancún despite rain, a missed day and a burn', async () => {
  const phone = await openPhone({ now: '2027-01-20T19:00:00Z', location: 'london' });
  const { controls } = phone;

  await phone.runStep('in London, the trial starts and the skin type is picked', async () => {
    await phone.expectText('No sun right now.');
    await phone.tapButton(/^Plan your tan/);
    await startTrial(phone, 'ana@example.com');
    await phone.tapButton('Pick my type instead');
    await phone.selectOption(/^Type 2/);
    await phone.tapButton('Save');
    await phone.expectText('Skin type II');
  });

  await phone.runStep('the plan is made in Cancún’s dates and times', async () => {
    await phone.tapButton(/Change destination$/);
    await selectCity(phone, 'cancun', 'Cancún, Mexico');
    await phone.selectOption(/^Thursday 21 January/);
    await phone.selectOption('7 days');
    await phone.tapButton('See my days');
    await expectPlanDays(phone, { firstDay: 1, sideMinutes: [8, 10, 12, 13, 13, 13, 13], spf: 50 });
    await phone.tapButton('Start plan');
    await closeStampDialog(phone, 'First Plan');
    await phone.expectText('Starts tomorrow · 21–27 Jan');
    await phone.expectText('Times are local to Cancún.');
  });

  await phone.runStep('after the flight, the Dashboard shows Cancún', async () => {
    await controls.setOffline(true);
    await lockPhoneUntil(phone, '2027-01-21T07:00:00-05:00');
    await controls.setLocation('cancun');
    await controls.setOffline(false);
    await phone.expectNoText('Times are local to Cancún.');
    await phone.openTab('Today');
    await phone.expectText('Cancún, Mexico');
    await phone.expectText('Day 1 of 7');
  });

  await phone.runStep('day 1: reminders open the check-in and the session', async () => {
    await openNextAlert(phone, 'Morning check-in');
    await submitCheckIn(phone, /^No\./);
    await phone.expectText(/^This is your baseline/);
    await phone.tapButton('Done');
    await openNextAlert(phone, 'Your window is open');
    await completeSession(phone, 8);
    await closeStampDialog(phone, 'First Session');
    await phone.expectText('That’s your sun for today');
  });

  await phone.runStep('day 2: rain makes a rest day, and the ramp waits', async () => {
    await controls.setForecastRun(true, { overcastDayOffsets: [1] });
    await lockPhoneUntil(phone, '2027-01-22T07:00:00-05:00');
    await phone.openTab('Plan');
    await phone.expectLabel(/^Today, Rest\..*A newer forecast lowered the peak from UV\s7 to 1/);
    await expectPlanDays(phone, { firstDay: 3, sideMinutes: [10, 12, 13, 13, 13], spf: 50 });
  });

  await phone.runStep('day 3: the second session is 75% of the base', async () => {
    await openNextAlert(phone, 'Your window is open');
    await completeSession(phone, 10);
    await phone.expectLabel(/^Today, Done\./);
  });

  await phone.runStep('day 4 is missed, and its minutes are not made up', async () => {
    await lockPhoneUntil(phone, '2027-01-25T07:00:00-05:00');
    await phone.expectLabel(/^Day 4 · Yesterday, Skipped\./);
    await phone.expectLabel(/^Today, .*Front 12 min, Back 12 min.*you missed a day/);
  });

  await phone.runStep('day 5: a burn gives two rest days, then 80%', async () => {
    await controls.setPhoto('portrait-burned');
    await phone.tapButton(/^Morning check-in/);
    await submitCheckIn(phone, /^Red or sore/);
    await phone.expectText('Time to rest');
    await phone.tapButton('Done');
    await phone.expectLabel(/^Today, Rest\..*Burned skin/);
    await expectPlanDays(phone, { firstDay: 6, sideMinutes: [null, 10], spf: 50 });
    await phone.expectLabel(/^Day 7 · .*Use the session timer\..*may be too long/);
  });

  // The limit is 80% of the dose of day 3, which leaves just under 8 + 8 minutes.
  await phone.runStep('day 7: the session asks about the burn and is cut', async () => {
    await openNextAlert(phone, 'Your window is open');
    await phone.tapButton('No, it has healed');
    await phone.expectText(/10\s\+\s10\smin is cut to 7\s\+\s7\smin/);
    await completeSession(phone, 7);
  });

  await phone.runStep('the next day the plan is finished', async () => {
    await lockPhoneUntil(phone, '2027-01-28T07:00:00-05:00');
    await phone.expectText('Finished');
    await phone.expectLabel('Sessions: 3 of 4');
    await phone.expectLabel('In the sun: 50 min');
    await phone.tapButton('See days and photos');
    await phone.expectText('Day by day');
    await phone.tapButton('Back');
    await phone.openTab('Tracker');
    await phone.tapButton('Previous week');
    await phone.expectLabel('Minutes: 36');
    await phone.openTab('Passport');
    await phone.expectLabel('Best streak: 2 days');
    await phone.expectLabel('Total minutes: 50');
    await phone.expectLabel(/^7-Day Plan Done, locked/);
  });
});
