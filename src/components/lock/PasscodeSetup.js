import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getSaveErrorMessage } from '../../copy/errorText';
import { isValidPasscode, MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '../../domain/lock';
import { useActions } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { PasscodeEntry } from './PasscodeEntry';

const LENGTH_HINT = `Use ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits`;

/** Takes a new passcode twice, saves it and turns the lock on. */
export function PasscodeSetup({ onSaved }) {
  const { savePasscode } = useActions();
  const [runTask, isSaving] = useExclusiveTask();
  const [firstEntry, setFirstEntry] = useState(null);
  const [value, setValue] = useState('');
  const [message, setMessage] = useState(LENGTH_HINT);

  function startEntry(previousEntry, nextMessage) {
    setFirstEntry(previousEntry);
    setValue('');
    setMessage(nextMessage);
  }

  async function submitSecondEntry(passcode) {
    if (passcode !== firstEntry) return startEntry(null, 'Those didn’t match. Let’s start again.');
    try {
      await savePasscode(passcode);
      onSaved();
    } catch (error) {
      startEntry(null, getSaveErrorMessage(error.code));
    }
  }

  function handleChange(nextValue) {
    if (isSaving || nextValue.length > MAX_PASSCODE_LENGTH) return;
    setValue(nextValue);
    if (nextValue.length === firstEntry?.length) runTask(() => submitSecondEntry(nextValue));
  }

  return (
    <>
      <PasscodeEntry
        title={firstEntry ? 'Once more' : 'Choose a passcode'}
        message={message}
        value={value}
        dotCount={firstEntry?.length ?? Math.max(MIN_PASSCODE_LENGTH, value.length)}
        onChange={handleChange}
      />
      {firstEntry ? (
        <Button
          label="Start again"
          variant="secondary"
          onPress={() => startEntry(null, LENGTH_HINT)}
          style={styles.button}
        />
      ) : (
        <Button
          label="Continue"
          isDisabled={!isValidPasscode(value)}
          onPress={() => startEntry(value, 'Enter the same passcode again')}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
