import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createLinks } from './links';
import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const listener = jest.fn();

describe('push', () => {
  const push = createPush();
  const reminders = { times: [1000], channelName: 'Reminders', title: 'Title', body: 'Body' };

  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  ])('converts the permission %j to %s', async (response, expectedPermission) => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce(response);

    expect(await push.requestPermission()).toBe(expectedPermission);
  });

  it("returns the device's token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'device-token' });

    expect(await push.getToken()).toBe('device-token');
  });

  it('has no token in a build without a push service', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Not configured'));

    expect(await push.getToken()).toBeNull();
  });

  it('reports the title and body of a received message', () => {
    push.onMessage(listener);
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

    emitNotification({ request: { content: { title: 'Title', body: 'Body', data: {} } } });

    expect(listener.mock.calls).toEqual([[{ title: 'Title', body: 'Body' }]]);
  });

  it('reports a tap while the app runs', () => {
    push.onTap(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app only once', () => {
    let lastResponse = {};
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

    push.onTap(listener);
    push.onTap(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('schedules a reminder for its time', async () => {
    await push.replaceReminders(reminders);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: 1000, channelId: 'reminders' },
    });
  });

  it('rejects when a reminder cannot be scheduled', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));

    await expect(createPush().replaceReminders({ times: [1] })).rejects.toThrow('Not authorized');
  });

  it('creates the channel on Android only', async () => {
    await push.replaceReminders(reminders);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 6 }]] }),
    );
  });

  it('leaves no reminder when a cancellation overlaps the scheduling', async () => {
    let requests = [];
    Notifications.scheduleNotificationAsync.mockImplementation((request) => requests.push(request));
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => (requests = []));

    await Promise.all([push.replaceReminders(reminders), push.replaceReminders({ times: [] })]);

    expect(requests).toEqual([]);
  });
});

describe('links', () => {
  it('reports the URL that launched the app only once', async () => {
    Linking.getInitialURL.mockResolvedValue('heirwell://monitoring');
    const links = createLinks();

    links.onOpen(listener);
    links.onOpen(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['heirwell://monitoring']]);
  });

  it('reports a URL that arrives while the app runs', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    createLinks().onOpen(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'heirwell://monitoring' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['heirwell://monitoring']]);
  });
});
