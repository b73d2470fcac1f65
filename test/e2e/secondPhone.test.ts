import { test } from 'vitest';

import { DEFAULT_EMAIL } from '../../dev/client/launchOptions';
import { openPhone } from './openPhone';
import { signInByEmail } from './steps/accessSteps';

test('a subscriber’s plan and history return on a second phone', async () => {
  const phone = await openPhone({
    entitlement: 'active',
    history: { skinType: 3, plans: [{ days: 5, elapsedDays: 2 }], hasPhotos: false },
  });

  await phone.runStep('the second phone starts with no data', async () => {
    await phone.controls.eraseAppData();
    await phone.tapButton('Skip');
    await phone.tapButton('Choose a city instead');
    await phone.tapButton('Back');
    await phone.tapButton('Use my location');
  });

  await phone.runStep('Restore signs in, and New plan has the synced skin type', async () => {
    await phone.tapButton(/^Plan your tan/);
    await phone.tapButton('Restore');
    await signInByEmail(phone, DEFAULT_EMAIL);
    await phone.expectText('Skin type III');
    await phone.tapButton('Back');
  });

  await phone.runStep('the plan and its sessions are back, without photos', async () => {
    await phone.openTab('Plan');
    await phone.expectText('Day 3 of 5 · 13–17 Jun');
    await phone.expectText('Not on this device');
    await phone.openTab('Passport');
    await phone.expectLabel('Current streak: 2 days');
    await phone.expectLabel('Total minutes: 54');
  });
});
