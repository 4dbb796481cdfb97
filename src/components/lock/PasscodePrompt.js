import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BIOMETRIC_LABELS } from '../../copy/labels';
import { formatCount } from '../../copy/phrases';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useCooldownSeconds } from '../../hooks/useCooldownSeconds';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { selectCanUseBiometrics } from '../../store/selectors';
import { PasscodeEntry } from './PasscodeEntry';
import { PasscodeUnavailableCard } from './PasscodeUnavailableCard';

/** Prompts once by itself, and returns the key that prompts again (null without biometrics). */
function useBiometricKey(onVerified) {
  const { verifyBiometrics } = useActions();
  const canUseBiometrics = useAppStore(selectCanUseBiometrics);
  const biometricType = useAppStore((state) => state.biometricType);
  const isAppActive = useAppStore((state) => state.isAppActive);
  const hasPromptedRef = useRef(false);

  async function promptBiometrics() {
    if (await verifyBiometrics()) onVerified();
  }
  const promptAutomatically = useEffectEvent(promptBiometrics);

  useEffect(() => {
    if (!canUseBiometrics || !isAppActive || hasPromptedRef.current) return;
    // The system prompt makes the app inactive and then active, which must not prompt again.
    hasPromptedRef.current = true;
    promptAutomatically();
  }, [canUseBiometrics, isAppActive]);

  if (!canUseBiometrics) return null;
  return {
    icon: biometricType === 'faceId' ? 'scan-outline' : 'finger-print',
    label: `Use ${BIOMETRIC_LABELS[biometricType]}`,
    onPress: promptBiometrics,
  };
}

/** Verifies the user by passcode or biometrics. */
export function PasscodePrompt({ title, onVerified }) {
  const { verifyPasscode } = useActions();
  const passcodeLength = useAppStore((state) => state.passcodeLength);
  const cooldownSeconds = useCooldownSeconds();
  const biometricKey = useBiometricKey(onVerified);
  const [runTask, isVerifying] = useExclusiveTask();
  const [value, setValue] = useState('');
  const [wasRejected, setWasRejected] = useState(false);

  if (passcodeLength === null) return <PasscodeUnavailableCard biometricKey={biometricKey} />;

  async function submitPasscode(passcode) {
    if (await verifyPasscode(passcode)) return onVerified();
    setValue('');
    setWasRejected(true);
  }

  function handleChange(nextValue) {
    if (isVerifying) return;
    setValue(nextValue);
    setWasRejected(false);
    if (nextValue.length === passcodeLength) runTask(() => submitPasscode(nextValue));
  }

  const isCoolingDown = cooldownSeconds > 0;
  const instruction = wasRejected ? 'That wasn’t it. Try again.' : 'Enter your passcode';
  const countdown = `Let’s pause. Try again in ${formatCount(cooldownSeconds, 'second')}.`;
  return (
    <PasscodeEntry
      title={title}
      message={isCoolingDown ? countdown : instruction}
      // Announcing each second would interrupt the screen reader for the whole cooldown.
      announcement={isCoolingDown ? 'Let’s pause. Try again in a moment.' : instruction}
      value={value}
      dotCount={passcodeLength}
      isDisabled={isCoolingDown}
      extraKey={biometricKey}
      onChange={handleChange}
    />
  );
}
