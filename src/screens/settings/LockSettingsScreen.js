import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { OverlayScreen } from '../../components/common/OverlayScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ToggleRow } from '../../components/common/ToggleRow';
import { PasscodeSetup } from '../../components/lock/PasscodeSetup';
import { useAuthenticationPrompt } from '../../components/lock/useAuthenticationPrompt';
import { BIOMETRIC_LABELS } from '../../copy/labels';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { usePalette } from '../../hooks/usePalette';

export function LockSettingsScreen({ navigation }) {
  const palette = usePalette();
  const { disableLock, setBiometricEnabled } = useActions();
  const { requestConfirmation, showSaveError, showToast } = useFeedback();
  const { requireAuthentication, authenticationPrompt } = useAuthenticationPrompt();
  const { lockEnabled, biometricEnabled } = useAppStore((state) => state.settings);
  const biometricLabel = BIOMETRIC_LABELS[useAppStore((state) => state.biometricType)];
  // 'enable', 'change' or null.
  const [setupMode, setSetupMode] = useState(null);

  const saveBiometricEnabled = (isEnabled) => setBiometricEnabled(isEnabled).catch(showSaveError);

  function toggleLock(isEnabled) {
    if (isEnabled) setSetupMode('enable');
    else requireAuthentication(() => disableLock().catch(showSaveError));
  }

  function toggleBiometrics(isEnabled) {
    if (isEnabled) requireAuthentication(() => saveBiometricEnabled(true));
    else saveBiometricEnabled(false);
  }

  async function offerBiometrics() {
    const isConfirmed = await requestConfirmation({
      title: `Unlock with ${biometricLabel}?`,
      message: 'Your passcode will always work too.',
      confirmLabel: `Use ${biometricLabel}`,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await saveBiometricEnabled(true);
  }

  function finishSetup() {
    setSetupMode(null);
    if (setupMode === 'change') showToast('Passcode changed');
    else if (biometricLabel) offerBiometrics();
  }

  return (
    <Screen header={<ScreenHeader title="App lock" onClose={navigation.goBack} />}>
      <EmptyState
        icon={lockEnabled ? 'lock-closed-outline' : 'lock-open-outline'}
        colors={palette.skipped}
        title={lockEnabled ? 'Only you can open it' : 'Keep it just for you'}
        message="With the lock on, Enoughly asks for your passcode when it opens and after a minute away."
      />
      <ListCard>
        <ToggleRow
          icon="lock-closed-outline"
          title="Lock Enoughly"
          value={lockEnabled}
          onChange={toggleLock}
        />
        {lockEnabled && biometricLabel && (
          <ToggleRow
            icon="finger-print"
            title={`Unlock with ${biometricLabel}`}
            value={biometricEnabled}
            onChange={toggleBiometrics}
          />
        )}
        {lockEnabled && (
          <ListRow
            icon="keypad-outline"
            title="Change passcode"
            onPress={() => requireAuthentication(() => setSetupMode('change'))}
          />
        )}
      </ListCard>
      <AppText variant="small" tone="textMuted" isCentered>
        Nobody can reset a forgotten passcode, so a Google Drive backup is worth having.
      </AppText>
      {authenticationPrompt}
      {setupMode && (
        <OverlayScreen isCentered onClose={() => setSetupMode(null)}>
          <PasscodeSetup onSaved={finishSetup} />
        </OverlayScreen>
      )}
    </Screen>
  );
}
