import type { Phone } from '../openPhone';
import { advanceMinutes } from './timeSteps';

const SPF_STAGE_MINUTES = 2;

/** From the session's preview to the start of front. */
export async function startSession(phone: Phone, sideMinutes: number) {
  await phone.expectText(`${2 * sideMinutes} min in the sun`);
  await phone.tapButton('Start session');
  await phone.tapButton('Sunscreen is on');
  await advanceMinutes(phone, SPF_STAGE_MINUTES);
  await phone.expectText('Face up');
  await phone.expectLabel(`${sideMinutes} minutes 0 seconds left`);
}

/** From the cool-down to the screen that opened the session. */
export async function finishSession(phone: Phone, sideMinutes: number) {
  await phone.tapButton('Finish');
  await phone.expectText('Session complete');
  await phone.expectLabel(`Front: ${sideMinutes} min`);
  await phone.expectLabel(`Back: ${sideMinutes} min`);
  await phone.tapButton('Done');
}

/** From the session's preview, with sunscreen, to the screen that opened it. */
export async function completeSession(phone: Phone, sideMinutes: number) {
  await startSession(phone, sideMinutes);
  await advanceMinutes(phone, sideMinutes);
  await phone.expectText('Face down');
  await advanceMinutes(phone, sideMinutes);
  await finishSession(phone, sideMinutes);
}
