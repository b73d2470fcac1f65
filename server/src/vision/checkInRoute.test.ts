import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { createTestServer } from '../../../test/helpers/createTestServer';
import { createPhotoForm, readTestPhoto } from '../../../test/helpers/testPhotos';
import { createBlankPng } from '../../../test/helpers/testPhotosEncodings';

const portrait = readTestPhoto('portrait');
const burnedPortrait = readTestPhoto('portrait-burned');

// Day 1 is done and the check-in is on day 2.
const scenario = createPlanScenario();
scenario.addSession(1);
const { profile, targetShade } = scenario.records.plan;
const context = {
  date: scenario.getDate(2),
  profile,
  targetShade,
  planDays: scenario.deriveDays(2),
  previousCheckIns: [],
};

let testServer;
let subscriberHeaders;

beforeAll(async () => {
  testServer = await createTestServer();
  subscriberHeaders = (await testServer.signIn()).headers;
});
afterAll(() => testServer.close());

async function postCheckIn(parts, headers = subscriberHeaders) {
  const body = createPhotoForm({ checkInContext: JSON.stringify(context), ...parts });
  const url = `${testServer.url}/checkins/analyze`;
  const response = await fetch(url, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

describe('POST /checkins/analyze', () => {
  it('changes nothing for unchanged skin', async () => {
    expect(await postCheckIn({ currentPhoto: portrait, previousPhoto: portrait })).toMatchObject({
      status: 200,
      redness: 0,
      evenness: 3,
      tanLevel: profile.tanLevel,
      planDays: context.planDays,
    });
  });

  it('rests today and tomorrow after a burn', async () => {
    const result = await postCheckIn({ currentPhoto: burnedPortrait, previousPhoto: portrait });
    expect(result.redness).toBe(2);
    expect(result.planDays.map((day) => day.status).join()).toBe('done,rest,rest,pending,pending');
  });

  it('reads two equally red mornings as red', async () => {
    const previousCheckIns = [{ date: scenario.getDate(1), redness: 2, evenness: 3, tanLevel: 2 }];
    const result = await postCheckIn({
      currentPhoto: burnedPortrait,
      previousPhoto: burnedPortrait,
      checkInContext: JSON.stringify({ ...context, previousCheckIns }),
    });
    expect(result.redness).toBe(2);
  });

  it('reads a recovered face after a red morning as even and not red', async () => {
    const previousCheckIns = [{ date: scenario.getDate(1), redness: 2, evenness: 3, tanLevel: 2 }];
    const result = await postCheckIn({
      currentPhoto: portrait,
      previousPhoto: burnedPortrait,
      checkInContext: JSON.stringify({ ...context, previousCheckIns }),
    });
    expect(result).toMatchObject({ redness: 0, evenness: 3 });
  });

  it('does not carry over redness that was reported with a baseline photo', async () => {
    const date = scenario.getDate(1);
    const baseline = await postCheckIn({
      currentPhoto: portrait,
      checkInContext: JSON.stringify({ ...context, date, reportedRedness: 1 }),
    });
    const result = await postCheckIn({
      currentPhoto: portrait,
      previousPhoto: portrait,
      checkInContext: JSON.stringify({ ...context, previousCheckIns: [{ ...baseline, date }] }),
    });
    expect([baseline.redness, result.redness]).toEqual([1, 0]);
  });

  it('returns the reported redness when it is higher than the measured one', async () => {
    const checkInContext = JSON.stringify({ ...context, reportedRedness: 1 });
    const parts = { currentPhoto: portrait, previousPhoto: portrait, checkInContext };
    expect(await postCheckIn(parts)).toMatchObject({ redness: 1 });
  });

  it.each([
    ['is absent', {}],
    ['is too dark', { previousPhoto: readTestPhoto('too-dark') }],
    ['has no face', { previousPhoto: readTestPhoto('no-face') }],
  ])('returns a baseline when the previous photo %s', async (_, parts) => {
    expect(await postCheckIn({ currentPhoto: portrait, ...parts })).toMatchObject({
      status: 200,
      redness: 0,
      evenness: 3,
      tanLevel: profile.tanLevel,
    });
  });

  it.each([
    [400, 'is truncated', () => portrait.subarray(0, 5000)],
    [413, 'has over 50 megapixels', () => createBlankPng(7100, 7100)],
  ])('answers %i and names the previous photo when it %s', async (status, _, createFile) => {
    const parts = { currentPhoto: portrait, previousPhoto: await createFile() };
    expect(await postCheckIn(parts)).toMatchObject({
      status,
      message: expect.stringContaining('previousPhoto'),
    });
  });

  it('answers 400 and names a misspelled part', async () => {
    const parts = { currentPhoto: burnedPortrait, previous_photo: portrait };
    expect(await postCheckIn(parts)).toMatchObject({
      status: 400,
      message: expect.stringContaining('previous_photo'),
    });
  });

  it('refuses an unusable current photo with its reason', async () => {
    const parts = { currentPhoto: readTestPhoto('too-dark'), previousPhoto: portrait };
    expect(await postCheckIn(parts)).toMatchObject({ status: 403, code: 'photo_too_dark' });
  });

  it('accepts the context as a file', async () => {
    const checkInContext = Buffer.from(JSON.stringify(context));
    const parts = { currentPhoto: portrait, previousPhoto: portrait, checkInContext };
    expect(await postCheckIn(parts)).toMatchObject({ status: 200 });
  });

  it.each(['{', '{}'])('answers 400 and names the field for the context %s', async (text) => {
    expect(await postCheckIn({ currentPhoto: portrait, checkInContext: text })).toMatchObject({
      status: 400,
      message: expect.stringContaining('checkInContext'),
    });
  });

  it('answers 400 for a context that is labelled as JSON and is malformed', async () => {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/checkins/analyze',
      headers: { ...subscriberHeaders, 'content-type': 'multipart/form-data; boundary=edge' },
      body: '--edge\r\nContent-Disposition: form-data; name="checkInContext"\r\nContent-Type: application/json\r\n\r\n{\r\n--edge--',
    });
    expect(response.statusCode).toBe(400);
  });

  it('answers 402 without an entitlement', async () => {
    const { headers } = await testServer.signIn({ entitlement: 'expired' });
    expect(await postCheckIn({}, headers)).toMatchObject({ status: 402 });
  });
});
