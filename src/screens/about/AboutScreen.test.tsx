import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/helpers/renderApp';

test.each([
  ['method', 'What Sunpace can’t know'],
  ['credits', 'GeoNames'],
  ['unknown', 'Nothing here'],
])('the topic "%s" shows "%s"', async (topic, expectedText) => {
  await renderApp({ route: `/about/${topic}` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
