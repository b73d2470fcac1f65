import { MINUTE_MS, toInstant } from '../../../src/engine/time';
import type { Phone } from '../openPhone';

export function advanceMinutes(phone: Phone, minutes: number) {
  return phone.controls.advanceTime(minutes * MINUTE_MS);
}

export async function lockPhoneUntil({ controls }: Phone, instant: string) {
  await controls.lockPhone();
  await controls.setTime(instant);
  await controls.unlockPhone();
}

/** Locks the phone until the next alert with `title` is due, and taps that alert. */
export async function openNextAlert(phone: Phone, title: string) {
  const alert = await phone.waitUntil(async () =>
    (await phone.controls.getPendingNotifications())
      .filter((notification) => notification.title === title)
      .sort((left, right) => left.triggerTime - right.triggerTime)
      .at(0),
  );
  await phone.controls.lockPhone();
  await phone.controls.setTime(toInstant(alert.triggerTime));
  await phone.controls.tapNotification(alert);
}
