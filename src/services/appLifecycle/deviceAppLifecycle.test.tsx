import { AppState } from 'react-native';

import { deviceAppLifecycle } from './deviceAppLifecycle';

describe('deviceAppLifecycle', () => {
  it('reports the background and the return from it, but not "inactive"', () => {
    const listener = jest.fn();
    deviceAppLifecycle.addChangeListener(listener);
    const [, reportState] = jest.mocked(AppState.addEventListener).mock.calls[0];

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active'])
      reportState(state);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
