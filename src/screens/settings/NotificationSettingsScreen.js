import { Platform } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { CATEGORY_ICONS, NOTIFICATION_STATUS_LABELS } from '../../copy/labels';
import { joinDetails } from '../../copy/phrases';
import { hasActiveReminder } from '../../domain/reminders';
import { sortForDisplay } from '../../domain/routines';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';

// Android 12 introduced the "Alarms & reminders" setting.
const EXACT_ALARM_MIN_API_LEVEL = 31;

function PermissionCard() {
  const { systemUi } = useServices();
  const { requestNotificationPermission } = useActions();
  const permission = useAppStore((state) => state.notificationPermission ?? 'undetermined');
  return (
    <EmptyState
      icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      colors={usePalette().full}
      title={
        permission === 'granted'
          ? 'Notifications are allowed'
          : NOTIFICATION_STATUS_LABELS[permission]
      }
      message="Enoughly sends only the reminders you set, and they work offline."
    >
      {permission === 'undetermined' ? (
        <Button label="Allow notifications" onPress={requestNotificationPermission} />
      ) : (
        <Button
          label="Open system settings"
          variant="secondary"
          onPress={systemUi.openAppSettings}
        />
      )}
    </EmptyState>
  );
}

export function NotificationSettingsScreen({ navigation }) {
  const { systemUi } = useServices();
  const { formatSchedule, formatTime } = useDateFormatter();
  const unscheduledRoutineIds = useAppStore((state) => state.unscheduledRoutineIds);
  const routines = sortForDisplay(useAppStore((state) => state.routines)).filter(hasActiveReminder);

  function describeReminder({ id, reminder }) {
    if (unscheduledRoutineIds.includes(id)) return 'Your phone couldn’t set this reminder';
    return joinDetails(formatTime(reminder), formatSchedule(reminder.days));
  }

  return (
    <Screen header={<ScreenHeader title="Notifications" onClose={navigation.goBack} />}>
      <PermissionCard />
      {Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL && (
        <ListCard>
          <ListRow
            icon="alarm-outline"
            title="Alarms & reminders"
            subtitle="Allow Enoughly there, or reminders can arrive up to an hour late"
            onPress={systemUi.openExactAlarmSettings}
          />
        </ListCard>
      )}
      {routines.length > 0 && (
        <>
          <SectionTitle>Your reminders</SectionTitle>
          <ListCard>
            {routines.map((routine) => (
              <ListRow
                key={routine.id}
                icon={CATEGORY_ICONS[routine.category]}
                title={routine.name}
                subtitle={describeReminder(routine)}
                onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
              />
            ))}
          </ListCard>
        </>
      )}
      <AppText variant="small" tone="textMuted" isCentered>
        Add a reminder when you edit a routine. It shows the routine’s name, which can appear on
        your phone’s lock screen, and never your mood.
      </AppText>
    </Screen>
  );
}
