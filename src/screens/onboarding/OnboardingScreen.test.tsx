import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

test('leaving the city search returns to the location request', async () => {
  await renderApp({ isOnboarded: false });
  await pressButton('Skip');
  await pressButton('Choose a city instead');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Where is your sun?' })).toBeOnTheScreen();
});

testOnAndroid('the system back button shows the previous card', async () => {
  const app = await renderApp({ isOnboarded: false });
  await pressButton('Continue');
  await app.waitForIdle();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(await screen.findByLabelText('Step 1 of 4')).toBeOnTheScreen();
});
