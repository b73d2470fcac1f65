import { afterAll, beforeAll, expect, it } from 'vitest';

import { buildForecast, createBellUv } from '../../../test/helpers/buildForecast';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';

/** At the destination, UTC-5, it is 21:00 on 7 June. */
const NOW = '2027-06-08T02:00:00.000Z';
const REQUEST = {
  planId: 'plan-1',
  profile: { fitzpatrick: 3, tanLevel: 2 },
  forecast: buildForecast({ uv: createBellUv(6), utcOffsetMinutes: -300 }),
  startDate: '2027-06-08',
  days: 5,
  targetShade: 5,
};

let testServer: TestServer;
let subscriberHeaders;

beforeAll(async () => {
  testServer = await createTestServer({ now: NOW });
  subscriberHeaders = (await testServer.signIn()).headers;
});

afterAll(() => testServer.close());

function postPlan(fields = {}, headers = subscriberHeaders) {
  return testServer.server.inject({
    method: 'POST',
    url: '/plans',
    headers,
    payload: { ...REQUEST, ...fields },
  });
}

it('returns the days of the plan', async () => {
  const { planDays } = (await postPlan()).json();
  expect(planDays.map((day) => day.frontMin)).toEqual([12, 15, 18, 20, 20]);
  expect(planDays[0]).toMatchObject({
    id: 'plan-1:2027-06-08',
    dayIndex: 0,
    spf: 30,
    status: 'pending',
    adjustedAt: null,
  });
});

it('rests on today at the destination once no window is left', async () => {
  const { planDays } = (await postPlan({ startDate: '2027-06-07' })).json();
  expect(planDays[0]).toMatchObject({ status: 'rest', restReason: 'noWindowLeft' });
});

it('accepts a 7-day plan that starts in 7 days', async () => {
  const response = await postPlan({ startDate: '2027-06-14', days: 7 });
  expect(response.json().planDays).toHaveLength(7);
});

it.each([
  ['a start date in the past', { startDate: '2027-06-06' }, 'from 2027-06-07 to 2027-06-14'],
  ['a start date in 8 days', { startDate: '2027-06-15' }, 'received 2027-06-15'],
  ['a target equal to the tan level', { targetShade: 2 }, 'above profile.tanLevel (2)'],
  [
    'a forecast that ends early',
    { forecast: buildForecast({ dayCount: 4 }) },
    '2027-06-11 is incomplete',
  ],
  ['a length of 4 days', { days: 4 }, 'days'],
])('answers 400 to %s', async (_name, fields, expectedText) => {
  const response = await postPlan(fields);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(expectedText);
});

it('answers 401 without a token', async () => {
  expect((await postPlan({}, {})).statusCode).toBe(401);
});

it.each(['none', 'expired'])('answers 402 for the entitlement %s', async (entitlement) => {
  const { headers } = await testServer.signIn({ entitlement });
  expect((await postPlan({}, headers)).statusCode).toBe(402);
});
