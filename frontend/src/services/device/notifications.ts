import { createSerialQueue } from '@batente/client/offline';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotifications } from '../services';

const CHANNEL_ID = 'reminders';
const FIRST_ANDROID_THAT_ASKS_FOR_ALARMS = 31;

/** Android asks for permission only once the app has a channel. */
function createChannel(name: string): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const identifierOf = ({ at, title }: LocalNotification): string => `${at} ${title}`;

/** Touches only what differs, since the app may be closed a moment after a punch. */
async function replaceAll(wanted: LocalNotification[]): Promise<void> {
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  const outdated = scheduled.filter((identifier) => !wanted.map(identifierOf).includes(identifier));
  await Promise.all(outdated.map((identifier) => Notifications.cancelScheduledNotificationAsync(identifier)));
  await Notifications.dismissAllNotificationsAsync();

  for (const notification of wanted) {
    const { at: date, title, body } = notification;
    if (scheduled.includes(identifierOf(notification))) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(notification),
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

const serially = createSerialQueue();

export const notifications: LocalNotifications = {
  async isAllowed({ channelName, ask }) {
    if (Platform.OS === 'android') await createChannel(channelName);
    return (await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync()))
      .granted;
  },
  replaceAll: (wanted) => serially(() => replaceAll(wanted)),
  askForExactTiming:
    Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS_FOR_ALARMS
      ? () => startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM)
      : undefined,
};
