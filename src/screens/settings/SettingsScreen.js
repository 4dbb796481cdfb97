import { AppText } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TabTitle } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useAuthenticationPrompt } from '../../components/lock/useAuthenticationPrompt';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { BIOMETRIC_LABELS, LAYOUT_LABELS, NOTIFICATION_STATUS_LABELS } from '../../copy/labels';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useEraseAllData } from '../../hooks/useEraseAllData';
import { useFeedback } from '../../hooks/useFeedback';
import { selectCanUseBiometrics } from '../../store/selectors';

function selectLockStatusText(state) {
  if (!state.settings.lockEnabled) return 'Off';
  return selectCanUseBiometrics(state)
    ? `On, with passcode and ${BIOMETRIC_LABELS[state.biometricType]}`
    : 'On, with passcode';
}

function describeBackupStatus({ driveConnected, lastBackupAt }, formatTimestamp) {
  if (!driveConnected) return 'Not connected';
  return lastBackupAt ? `Last backup: ${formatTimestamp(lastBackupAt)}` : 'Connected';
}

export function SettingsScreen({ navigation }) {
  const { updateSettings } = useActions();
  const { showSaveError } = useFeedback();
  const { formatTimestamp } = useDateFormatter();
  const { requireAuthentication, authenticationPrompt } = useAuthenticationPrompt();
  const confirmErase = useEraseAllData();
  const settings = useAppStore((state) => state.settings);
  const lockStatusText = useAppStore(selectLockStatusText);
  const notificationPermission = useAppStore((state) => state.notificationPermission);

  return (
    <Screen>
      <TabTitle>Settings</TabTitle>
      <Card title="Theme">
        <ThemePicker />
        <AppText variant="bodyStrong" role="heading">
          Layout
        </AppText>
        <SegmentedControl
          label="Layout"
          optionLabels={LAYOUT_LABELS}
          value={settings.layout}
          onChange={(layout) => updateSettings({ layout }).catch(showSaveError)}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          title="App lock"
          subtitle={lockStatusText}
          onPress={() => navigation.navigate('LockSettings')}
        />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={NOTIFICATION_STATUS_LABELS[notificationPermission]}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Google Drive backup"
          subtitle={describeBackupStatus(settings, formatTimestamp)}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title="About Enoughly"
          subtitle="Privacy and the non-medical notice"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="trash-outline"
          title="Erase all data"
          titleTone="danger"
          subtitle="Removes everything from this phone"
          onPress={() => requireAuthentication(confirmErase)}
        />
      </ListCard>
      {authenticationPrompt}
    </Screen>
  );
}
