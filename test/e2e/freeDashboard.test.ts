import { test } from 'vitest';

import { HOUR_MS } from '../../src/engine/time';
import { openPhone } from './openPhone';
import { selectCity } from './steps/planSteps';

test('a free user checks Tromsø and Quito, then is offline for four hours', async () => {
  const phone = await openPhone({ now: '2027-06-21T12:00:00+02:00', location: 'tromso' });
  const { controls } = phone;

  await phone.runStep('Tromsø has polar day, no peak and the verdict yes', async () => {
    await phone.expectText('Tromsø, Norway');
    await phone.expectLabel('UV index 3, Moderate');
    await phone.expectText('Yes, with sunscreen');
    await phone.expectText('No peak today');
    await phone.expectText('Sun up all day');
  });

  await phone.runStep('Quito at noon is extreme, and the next gentler time is named', async () => {
    await controls.setTime('2027-06-21T12:00:00-05:00');
    await phone.tapButton(/Change location$/);
    await selectCity(phone, 'quito', 'Quito, Ecuador');
    await phone.expectLabel('UV index 12, Extreme');
    await phone.expectText('No');
    await phone.expectText('Next UV 3–6 at 14:45.');
  });

  await phone.runStep('after two hours offline, the cache still gives a verdict', async () => {
    await controls.setOffline(true);
    await controls.advanceTime(2 * HOUR_MS);
    await phone.expectText('Offline · updated 12:00');
    await phone.expectText('Tan now?');
  });

  await phone.runStep('after four hours the verdict is gone, also after a restart', async () => {
    await controls.advanceTime(2 * HOUR_MS);
    await phone.expectNoText('Tan now?');
    await controls.restartApp();
    await phone.expectLabel('UV index 2, Low');
    await phone.expectText('Offline · updated 12:00');
    await phone.expectText(/^This forecast is over 3 hours old/);
    await phone.expectNoText('Tan now?');
  });

  await phone.runStep('the verdict returns with the connection', async () => {
    await controls.setOffline(false);
    await phone.expectText('Updated 16:00');
    await phone.expectText('Yes, with sunscreen');
  });
});
