import { expect, test } from 'vitest';

import { buildPlan, buildSessionLog, buildStoredRecord } from '../../../test/sync/buildRecords';
import { buildSignIn, createPhone, restartPhone } from '../../../test/sync/createPhone';
import { SECOND_MS } from '../../engine/time';

const PAGE_KEY = 'guest/records/sessionLog/0';

test('records come back after a restart in creation order', async () => {
  const phone = await createPhone();
  const sessionLogs = Array.from({ length: 120 }, () => buildSessionLog());
  await phone.records.saveRecords({ sessionLog: sessionLogs });

  expect((await restartPhone(phone)).records.getRecords('sessionLog')).toEqual(sessionLogs);
});

test('a record saved before its type was read keeps the stored records of that type', async () => {
  const phone = await createPhone();
  const sessionLogs = [buildSessionLog(), buildSessionLog()];
  await phone.records.saveRecords({ sessionLog: [sessionLogs[0]] });

  await (await restartPhone(phone)).records.saveRecords({ sessionLog: [sessionLogs[1]] });

  expect((await restartPhone(phone)).records.getRecords('sessionLog')).toEqual(sessionLogs);
});

test('the records of a type are not parsed until that type is read', async () => {
  const phone = await createPhone({ signIn: buildSignIn() });
  const { id } = phone.account.store.getState().user!;
  phone.services.storage.entries.set(`user/${id}/records/sessionLog/0`, 'damaged');
  const { records } = await restartPhone(phone);

  records.getRecords('settings');
  expect(records.getUnreadableCount()).toBe(0);
  records.getRecords('sessionLog');
  expect(records.getUnreadableCount()).toBe(1);
});

test('an array is replaced only when a record of its type changes', async () => {
  const { records } = await createPhone();
  const plan = buildPlan();
  await records.saveRecords({ plan: [plan] });
  const plans = records.getRecords('plan');

  await records.saveRecords({ plan: [{ ...plan }], sessionLog: [buildSessionLog()] });
  expect(records.getRecords('plan')).toBe(plans);
  await records.saveRecords({ plan: [{ ...plan, status: 'completed' }] });
  expect(records.getRecords('plan')).toMatchObject([{ status: 'completed' }]);
});

test('a batch with an invalid record is rejected whole', async () => {
  const { records } = await createPhone();

  const saving = records.saveRecords({
    sessionLog: [buildSessionLog(), buildSessionLog({ frontSec: -1 })],
  });

  await expect(saving).rejects.toThrow('frontSec');
  expect(records.getRecords('sessionLog')).toEqual([]);
});

test('saving a deleted record does not bring it back', async () => {
  const { records } = await createPhone();
  const sessionLog = buildSessionLog();
  await records.saveRecords({ sessionLog: [sessionLog] });
  await records.deleteRecords({ sessionLog: [sessionLog.id] });

  await records.saveRecords({ sessionLog: [sessionLog] });

  expect(records.getRecords('sessionLog')).toEqual([]);
});

test('a failed write is reported and retried, and loses nothing', async () => {
  const phone = await createPhone();
  const sessionLog = buildSessionLog();
  phone.services.storage.isFull = true;

  await expect(phone.records.saveRecords({ sessionLog: [sessionLog] })).rejects.toThrow('full');
  expect(phone.writeQueue.store.getState().hasFailedWrite).toBe(true);

  phone.services.storage.isFull = false;
  await phone.services.clock.advanceTime(5 * SECOND_MS);
  expect(phone.writeQueue.store.getState().hasFailedWrite).toBe(false);
  expect((await restartPhone(phone)).records.getRecords('sessionLog')).toEqual([sessionLog]);
});

test.each([
  ['truncated', (line) => line.slice(0, 80)],
  ['invalid', (line) => line.replace('"frontSec":840', '"frontSec":"long"')],
])(
  'a %s record is set aside, counted once, and takes no other with it',
  async (_name, corruptLine) => {
    const phone = await createPhone();
    const sessionLogs = [buildSessionLog(), buildSessionLog(), buildSessionLog()];
    await phone.records.saveRecords({ sessionLog: sessionLogs });
    const { entries } = phone.services.storage;
    const lines = entries.get(PAGE_KEY)!.split('\n');
    entries.set(PAGE_KEY, lines.with(1, corruptLine(lines[1])).join('\n'));

    const restartedPhone = await restartPhone(phone);
    restartedPhone.records.getRecords('sessionLog');
    await expect.poll(() => entries.get('guest/local/unreadableCount')).toBe('1');
    const { records } = await restartPhone(phone);

    expect(records.getRecords('sessionLog')).toEqual([sessionLogs[0], sessionLogs[2]]);
    expect(records.getUnreadableCount()).toBe(1);
    expect(records.getUnreadableLines()).toEqual([corruptLine(lines[1])]);
  },
);

test('a record that was set aside returns once it is readable', async () => {
  const phone = await createPhone();
  const sessionLog = buildSessionLog();
  const line = JSON.stringify(buildStoredRecord('sessionLog', sessionLog));
  phone.services.storage.entries.set('guest/local/unreadableLines', JSON.stringify([line]));

  expect((await restartPhone(phone)).records.getRecords('sessionLog')).toEqual([sessionLog]);
});

test('a record from a later release is hidden and survives a write to its page', async () => {
  const phone = await createPhone();
  const record = { type: 'sessionLog', id: 'a', formatVersion: 99, ordinal: 1, fields: { x: 1 } };
  phone.services.storage.entries.set(PAGE_KEY, JSON.stringify(record));
  const { records } = await restartPhone(phone);

  await records.saveRecords({ sessionLog: [buildSessionLog({ id: 'b' })] });

  expect(records.getRecords('sessionLog')).toMatchObject([{ id: 'b' }]);
  expect(records.getUnreadableCount()).toBe(0);
  expect(phone.services.storage.entries.get(PAGE_KEY)).toContain(JSON.stringify(record));
});

test('device preferences survive a change of user and a restart', async () => {
  const phone = await createPhone({ signIn: buildSignIn() });
  await phone.preferences.updatePreferences({ themeMode: 'dark' });
  await phone.account.signOut();

  expect((await restartPhone(phone)).preferences.store.getState().themeMode).toBe('dark');
});
