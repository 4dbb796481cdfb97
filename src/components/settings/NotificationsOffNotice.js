import { NOTIFICATIONS_OFF_TEXT } from '../../copy/labels';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { Notice } from '../common/Notice';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffNotice() {
  const { systemUi } = useServices();
  const { requestNotificationPermission } = useActions();
  const permission = useAppStore((state) => state.notificationPermission);
  if (permission === null || permission === 'granted') return null;

  // iOS lists an app's notification settings only after its first prompt.
  const action =
    permission === 'denied'
      ? { label: 'Open system settings', onPress: systemUi.openAppSettings }
      : { label: 'Allow notifications', onPress: requestNotificationPermission };
  return (
    <Notice
      icon="notifications-off-outline"
      title={permission === 'denied' ? NOTIFICATIONS_OFF_TEXT : 'Notifications aren’t on yet'}
      message="Your reminders start as soon as you allow them."
      action={action}
      isAnnounced
    />
  );
}
