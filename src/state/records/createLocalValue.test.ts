import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { buildSignIn, createPhone, restartPhone } from '../../../test/sync/createPhone';

test('a local value survives a restart and is never due for sync', async () => {
  const phone = await createPhone({ signIn: buildSignIn() });
  await phone.records.createLocalValue('stage', z.string()).setValue('front');

  const { records, sync } = await restartPhone(phone);

  expect(records.createLocalValue('stage', z.string()).getValue()).toBe('front');
  expect(sync.getUnsyncedCount()).toBe(0);
});

test('a local value follows the signed-in user', async () => {
  const { records, account } = await createPhone({ signIn: buildSignIn() });
  const stage = records.createLocalValue('stage', z.string());
  await stage.setValue('front');
  const listener = vi.fn();
  stage.subscribe(listener);

  await account.signOut();

  expect(stage.getValue()).toBeNull();
  expect(listener).toHaveBeenCalledOnce();
});

test.each([
  [1, 'front'],
  [2, { side: 'front' }],
  [3, [{ side: 'front' }]],
])(
  'a value in format version %i is read through later migrations',
  async (formatVersion, value) => {
    const phone = await createPhone();
    phone.services.storage.entries.set(
      'guest/local/stage',
      JSON.stringify({ formatVersion, value }),
    );
    const { records } = await restartPhone(phone);
    const schema = z.array(z.object({ side: z.string() }));

    const stage = records.createLocalValue('stage', schema, [
      (side) => ({ side }),
      (item) => [item],
    ]);

    expect(stage.getValue()).toEqual([{ side: 'front' }]);
  },
);

test('a value is written in the current format version', async () => {
  const { records } = await createPhone();
  const stage = records.createLocalValue('stage', z.string(), [(side) => `${side} side`]);

  await stage.setValue('back side');

  expect(stage.getValue()).toBe('back side');
});

test.each([
  ['truncated', '{"formatVersion":1,"val'],
  ['invalid', '{"formatVersion":1,"value":7}'],
  ['from a later release', '{"formatVersion":2,"value":"front"}'],
])('a value that is %s is set aside and counted', async (_title, text) => {
  const phone = await createPhone();
  phone.services.storage.entries.set('guest/local/stage', text);
  const { records } = await restartPhone(phone);

  expect(records.createLocalValue('stage', z.string()).getValue()).toBeNull();

  await expect.poll(records.getUnreadableCount).toBe(1);
  expect(records.getUnreadableLines()).toEqual([text]);
});
