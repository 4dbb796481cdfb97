import { useActions, useAppStore } from '../../hooks/useAppStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const MESSAGES = {
  missing:
    'This phone no longer has your passcode, so Enoughly stays locked. Your data is unchanged.',
  unreadable:
    'Your passcode couldn’t be read just now, so Enoughly stays locked. Your data is unchanged.',
};

export function PasscodeUnavailableCard({ biometricKey }) {
  const { refreshLockState } = useActions();
  const passcodeStatus = useAppStore((state) => state.passcodeStatus);
  return (
    <EmptyState icon="key-outline" title="Passcode unavailable" message={MESSAGES[passcodeStatus]}>
      {biometricKey && <Button {...biometricKey} />}
      <Button label="Try again" variant="secondary" onPress={refreshLockState} />
    </EmptyState>
  );
}
