import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';
import type { NotificationRequest } from './Notifier';

jest.mock('../../../modules/exact-alarms', () => ({}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(Notifications);

const FLIP_ALERT: NotificationRequest = {
  id: 'flip',
  triggerTime: Date.parse('2100-01-01T12:00:00Z'),
  title: 'Flip',
  body: 'Turn over',
  route: '/session',
  category: 'session',
};

async function scheduleNotification(request: NotificationRequest) {
  await createDeviceNotifier().scheduleNotification(request);
  return expoNotifications.scheduleNotificationAsync.mock.calls[0][0];
}

function getForegroundBehavior(category: string) {
  createDeviceNotifier();
  const [handler] = expoNotifications.setNotificationHandler.mock.calls[0];
  return handler.handleNotification({ request: { content: { data: { category } } } });
}

const createTap = (route: string) => ({
  notification: { request: { content: { data: { route } } } },
});

beforeEach(() => jest.clearAllMocks());

describe('scheduling', () => {
  it('makes a session alert time-sensitive, with sound, on the session channel', async () => {
    expect(await scheduleNotification(FLIP_ALERT)).toMatchObject({
      identifier: 'flip',
      content: { sound: true, interruptionLevel: 'timeSensitive', data: { route: '/session' } },
      trigger: { type: 'date', date: FLIP_ALERT.triggerTime, channelId: 'session' },
    });
  });

  it('does not make a reminder time-sensitive', async () => {
    const { content } = await scheduleNotification({ ...FLIP_ALERT, category: 'reminder' });

    expect(content.interruptionLevel).toBe('active');
  });

  it('moves a trigger time that has passed into the future', async () => {
    const startTime = Date.now();

    const { trigger } = await scheduleNotification({ ...FLIP_ALERT, triggerTime: 0 });

    expect(trigger.date).toBeGreaterThan(startTime);
  });
});

describe('in the foreground', () => {
  it('neither shows nor sounds a session alert', async () => {
    expect(await getForegroundBehavior('session')).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  it('shows a reminder', async () => {
    expect(await getForegroundBehavior('reminder')).toMatchObject({ shouldShowBanner: true });
  });
});

describe('permission', () => {
  it('is requested after the channels exist, which only Android has', async () => {
    const steps: string[] = [];
    expoNotifications.setNotificationChannelAsync.mockImplementation(async (channelId) => {
      await new Promise((resolve) => setImmediate(resolve));
      steps.push(channelId);
    });
    expoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      steps.push('prompt');
      return { status: 'granted' };
    });

    await createDeviceNotifier().requestPermission();

    expect(steps).toEqual(
      Platform.select({ android: ['session', 'reminder', 'prompt'], ios: ['prompt'] }),
    );
  });
});

describe('taps', () => {
  it('reports the tap that launched the app and clears it', () => {
    expoNotifications.getLastNotificationResponse.mockReturnValueOnce(createTap('/check-in'));
    const listener = jest.fn();

    createDeviceNotifier().addTapListener(listener);

    expect(listener.mock.calls).toEqual([['/check-in']]);
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createDeviceNotifier().addTapListener(listener);

    expoNotifications.addNotificationResponseReceivedListener.mock.calls[0][0](
      createTap('/session'),
    );

    expect(listener.mock.calls).toEqual([['/session']]);
  });
});
