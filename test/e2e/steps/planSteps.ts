import { SECOND_MS } from '../../../src/engine/time';
import type { Phone } from '../openPhone';

/** Types `query` into the open city search and picks `city` from the results. */
export async function selectCity(phone: Phone, query: string, city: string) {
  await phone.typeText('City, island or beach', query);
  await phone.tapButton(city);
}

/** Checks the cards of consecutive plan days. A null in `sideMinutes` stands for a rest day. */
export async function expectPlanDays(
  phone: Phone,
  { firstDay, sideMinutes, spf }: { firstDay: number; sideMinutes: (number | null)[]; spf: number },
) {
  for (const [index, minutes] of sideMinutes.entries()) {
    const content =
      minutes === null ? 'Rest day' : `Front ${minutes} min, Back ${minutes} min, SPF ${spf}`;
    await phone.expectLabel(new RegExp(`^Day ${firstDay + index} · .*${content}`));
  }
}

/** New stamps are announced a moment after a tab comes to the front. */
export async function closeStampDialog(phone: Phone, stampNames: string) {
  await phone.waitUntil(async () => {
    await phone.controls.advanceTime(SECOND_MS);
    return phone.hasText('Added to your passport');
  });
  await phone.expectText(stampNames);
  await phone.tapButton('Close');
}
