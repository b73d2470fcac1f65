import type { Phone } from '../openPhone';

export async function signInByEmail(phone: Phone, email: string) {
  await phone.typeText('Email address', email);
  await phone.tapButton('Send code');
  await phone.expectText('Check your email');
  const [message] = await phone.controls.getMail();
  await phone.typeText('6-digit code', message!.subject.slice(0, 6));
  await phone.expectNoText('Check your email');
}

/** From the Paywall, for a visitor who has neither confirmed their age nor signed in. */
export async function startTrial(phone: Phone, email: string) {
  await phone.tapButton('Start 7-day free trial');
  await phone.tapButton('I’m 18 or older');
  await signInByEmail(phone, email);
}
