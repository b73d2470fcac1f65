import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';
import * as passportHeroModule from '../passport/PassportHero';
import * as skinTypeOptionsModule from '../skinType/SkinTypeOptions';

const RECOVERY_TITLE = 'This screen hit a snag';

function throwRenderError(): never {
  throw new Error('simulated render error');
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function openCrashedTab() {
  const heroSpy = jest
    .spyOn(passportHeroModule, 'PassportHero')
    .mockImplementation(throwRenderError);
  await renderApp({ route: '/passport' });
  await screen.findByText(RECOVERY_TITLE);
  return heroSpy;
}

test('the other tabs keep working after one has crashed', async () => {
  await openCrashedTab();

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(await screen.findByText('Yes, with sunscreen')).toBeOnTheScreen();
});

test('"Try again" renders the crashed screen again', async () => {
  const heroSpy = await openCrashedTab();

  heroSpy.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('A fresh passport')).toBeOnTheScreen();
});

test('a crashed pushed screen leads back to the previous one', async () => {
  jest.spyOn(skinTypeOptionsModule, 'SkinTypeOptions').mockImplementation(throwRenderError);
  await renderApp();
  await pressButton('Pick my skin type');
  await screen.findByText(RECOVERY_TITLE);

  await pressButton('Go back');

  expect(await screen.findByText('Yes, with sunscreen')).toBeOnTheScreen();
});
