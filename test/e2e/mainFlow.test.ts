import { test } from 'vitest';

import { openPhone } from './openPhone';
import { startTrial } from './steps/accessSteps';
import { closeStampDialog, expectPlanDays } from './steps/planSteps';

test('a fresh install leads from live UV through a trial and a selfie to a plan', async () => {
  const phone = await openPhone({
    now: '2027-06-15T09:00:00Z',
    location: 'london',
    isOnboarded: false,
    permissions: {
      location: 'undetermined',
      camera: 'undetermined',
      notifications: 'undetermined',
    },
  });

  await phone.runStep('onboarding ends with the location request', async () => {
    await phone.expectText('Know the sun before you step out.');
    for (let index = 0; index < 3; index++) await phone.tapButton('Continue');
    await phone.tapButton('Use my location');
  });

  await phone.runStep('the Dashboard shows live UV without sign-in', async () => {
    await phone.expectText('London, United Kingdom');
    await phone.expectLabel('UV index 4, Moderate');
    await phone.expectText('Yes, with sunscreen');
    await phone.expectLabel('Sunrise: 04:42');
    await phone.expectLabel('Sunset: 21:19');
  });

  await phone.runStep('New plan opens after the trial, the age check and sign-in', async () => {
    await phone.openTab('Plan');
    await phone.tapButton('New plan');
    await startTrial(phone, 'ana@example.com');
    await phone.expectText('First, your skin');
  });

  await phone.runStep('a selfie gives the skin type and returns to the form', async () => {
    await phone.tapButton('Analyse my skin');
    await phone.tapButton('Open camera');
    await phone.tapButton('Take photo');
    await phone.expectText('Type II');
    await phone.tapButton('Save');
    await phone.expectText('Skin type II');
  });

  // The windows peak at UV 6, so the base of type II is round(8 × 10 / 6) = 13 minutes.
  await phone.runStep('the days ramp through 60, 75, 90 and 100% of the base', async () => {
    await phone.tapButton('See my days');
    await phone.expectText('5 days in London');
    await expectPlanDays(phone, { firstDay: 1, sideMinutes: [8, 10, 12, 13, 13], spf: 50 });
  });

  await phone.runStep('Plan Detail opens today’s session', async () => {
    await phone.tapButton('Start plan');
    await closeStampDialog(phone, 'First Plan');
    await phone.expectText('Day 1 of 5 · 15–19 Jun');
    await expectPlanDays(phone, { firstDay: 2, sideMinutes: [10, 12, 13, 13], spf: 50 });
    await phone.tapButton(/^Today, Open now.*Front 8 min, Back 8 min, SPF 50.*Start session$/);
    await phone.expectText('16 min in the sun');
  });
});
