import { fireEvent, screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** Waits for the code step and returns the code in the newest email. */
export async function readMailedCode(app: RenderedApp): Promise<string> {
  await screen.findByLabelText('6-digit code');
  const [message] = await app.getMail();
  return message!.subject.slice(0, 6);
}

export async function signInByEmail(app: RenderedApp, email: string) {
  await requestCode(email);
  await enterCode(await readMailedCode(app));
}

/** Passes the age confirmation and the tips of Skin Analysis. */
export async function openSkinCamera() {
  await pressButton('I’m 18 or older');
  await pressButton('Open camera');
}
