import { useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { AppMark } from '../../components/artwork/AppMark';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ForgotPasscodeSheet } from '../../components/lock/ForgotPasscodeSheet';
import { PasscodePrompt } from '../../components/lock/PasscodePrompt';
import { PasscodeSetup } from '../../components/lock/PasscodeSetup';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';

export function LockScreen() {
  const { unlockApp } = useActions();
  const isPasscodeMissing = useAppStore((state) => state.passcodeStatus === 'missing');
  const isShortWindow = useIsShortWindow();
  const [isReplacingPasscode, setIsReplacingPasscode] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  // Back must not reach the screens under the lock.
  useBackHandler(() => BackHandler.exitApp());

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (isReplacingPasscode) {
    return (
      <Screen isCentered>
        <PasscodeSetup onSaved={unlockApp} />
        <Button label="Not now" variant="link" onPress={unlockApp} />
      </Screen>
    );
  }

  return (
    <Screen isCentered>
      {!isShortWindow && (
        <Column isCentered style={{ marginBottom: spacing.md }}>
          <AppMark />
        </Column>
      )}
      <PasscodePrompt
        title="Welcome back"
        onVerified={isPasscodeMissing ? () => setIsReplacingPasscode(true) : unlockApp}
      />
      <Button label="Forgot passcode?" variant="link" onPress={() => setIsHelpOpen(true)} />
      {isHelpOpen && <ForgotPasscodeSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
