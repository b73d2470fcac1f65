import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  enterCode,
  pressButton,
  readMailedCode,
  requestCode,
} from '../../../test/helpers/accessActions';
import { renderApp, type RenderedApp } from '../../../test/helpers/renderApp';

const EMAIL = 'ana@example.com';
const getUser = (app: RenderedApp) => app.getAppState().account.store.getState().user;

test('an address with spaces and capitals and a code pasted with a space sign in', async () => {
  const app = await renderApp({ route: '/settings' });
  await app.openRoute('/sign-in');

  await requestCode(' Ana@Example.com ');
  const code = await readMailedCode(app);
  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  expect(getUser(app)?.email).toBe(EMAIL);
});

test('an incomplete address is explained and not sent', async () => {
  const app = await renderApp({ route: '/sign-in' });

  await requestCode('ana@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(await app.getMail()).toEqual([]);
});

test('a wrong code shows "Code invalid" and empties the cells', async () => {
  const app = await renderApp({ route: '/sign-in' });
  await requestCode(EMAIL);

  await enterCode((await readMailedCode(app)) === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/^Code invalid/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code entered offline is kept, and works once the connection returns', async () => {
  const app = await renderApp({ route: '/sign-in' });
  await requestCode(EMAIL);
  const code = await readMailedCode(app);
  await app.setOffline(true);
  await enterCode(code);
  await screen.findByText(/needs connection/);

  await app.setOffline(false);
  await pressButton('Sign in');

  await waitFor(() => expect(getUser(app)?.email).toBe(EMAIL));
});

test('a new code can be sent after the countdown', async () => {
  const app = await renderApp({ route: '/sign-in' });
  await requestCode(EMAIL);
  await screen.findByText('Send a new code in 30 s');

  await app.advanceTime(30_000);
  await pressButton('Send a new code');

  expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
  expect(await app.getMail()).toHaveLength(2);
});

test('too many codes for one address name the time to wait', async () => {
  const app = await renderApp({ route: '/sign-in' });
  for (let count = 0; count < 5; count++) await app.getAppState().api.requestSignInCode(EMAIL);

  await requestCode(EMAIL);

  expect(await screen.findByText('Too many tries. Try again in 15 min.')).toBeOnTheScreen();
});

test('"Use another address" returns to the address for correction', async () => {
  await renderApp({ route: '/sign-in' });
  await requestCode(EMAIL);

  await pressButton('Use another address');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('after an expired token the address is filled in', async () => {
  const app = await renderApp({
    entitlement: 'none',
    email: EMAIL,
    apiFaults: { '/sync': { status: 401, code: 'unauthorized' } },
  });

  await app.openRoute('/sign-in');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('the Apple button is offered on iOS only', async () => {
  await renderApp({ route: '/sign-in' });

  const appleButtons = screen.queryAllByRole('button', { name: 'Continue with Apple' });

  expect(appleButtons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

describe('Sign in with Apple', () => {
  async function pressAppleButton(accountName: string | null) {
    const app = await renderApp();
    Object.assign(app.services.appleSignIn, { isSupported: true, accountName });
    await app.openRoute('/sign-in');
    await pressButton('Continue with Apple');
    await app.waitForIdle();
    return app;
  }

  test('signs in and closes the sheet', async () => {
    const app = await pressAppleButton('ana');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(getUser(app)).not.toBeNull();
  });

  test('stays on the sheet without an error when cancelled', async () => {
    const app = await pressAppleButton(null);

    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
