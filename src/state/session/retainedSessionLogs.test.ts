import { beforeEach, expect, it } from 'vitest';

import { createSessionPhone, type SessionPhone } from '../../../test/helpers/createSessionPhone';
import { DAY_MS } from '../../engine/time';
import { deleteSessionLog } from '../history/deleteSessionLog';
import { getRetainedSessionLogs } from './retainedSessionLogs';

let phone: SessionPhone;

const getFrontDurationMs = () => phone.getView().stageDurations[1]?.durationMs;

beforeEach(async () => {
  phone = await createSessionPhone();
  await phone.startSession();
  await phone.terminateApp();
  await phone.advanceToMinute(60);
  await phone.relaunchApp();
});

it('gives a second session 3 minutes a side after the first was deleted', async () => {
  await deleteSessionLog(phone.appState, phone.getLogs()[0]!.id);
  await phone.terminateApp();
  await phone.relaunchApp();
  await phone.startSession();
  expect(getFrontDurationMs()).toBe(3 * 60_000);
});

it('does not count a session twice while it is being deleted', async () => {
  await phone.startSession();
  await phone.advanceToMinute(62);
  await deleteSessionLog(phone.appState, phone.getLogs()[0]!.id);
  expect(getFrontDurationMs()).toBe(3 * 60_000);
});

it.each([
  [13, 1],
  [14, 0],
])('after %i days retains %i of the deleted sessions', async (dayCount, expectedCount) => {
  await deleteSessionLog(phone.appState, phone.getLogs()[0]!.id);
  await phone.terminateApp();
  await phone.services.clock.advanceTime(dayCount * DAY_MS);
  await phone.relaunchApp();
  expect(getRetainedSessionLogs(phone.appState.records)).toHaveLength(expectedCount);
});
