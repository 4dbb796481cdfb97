import { useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAppStore, useNativeViews } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';
import { selectIsLocked } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

/** `onChange` must be stable: Android's dialog resets its dial when a callback prop changes. */
export function ReminderTime({ hour, minute, onChange }) {
  const { TimePicker } = useNativeViews();
  const { colorScheme } = usePalette();
  const uses24HourClock = useAppStore((state) => state.locale.uses24HourClock);
  const isLocked = useAppStore(selectIsLocked);
  const time = useDateFormatter().formatTime({ hour, minute });
  const [isOpen, setIsOpen] = useState(false);

  const closePicker = useCallback(() => setIsOpen(false), []);
  const handleValueChange = useCallback(
    (_event, date) => {
      // Android shows a dialog that ends with one value; iOS shows an inline wheel.
      if (Platform.OS === 'android') setIsOpen(false);
      onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
    },
    [onChange],
  );

  return (
    <>
      <Row isSpread isWrapping>
        <AppText>Time</AppText>
        <Button
          label={time}
          accessibleLabel={`Reminder time, ${time}`}
          variant="muted"
          trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          isCompact
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {/* Android's dialog would stay above the lock screen. */}
      {isOpen && !isLocked && (
        <TimePicker
          mode="time"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          // UTC, because Hermes and the native picker can disagree about the local offset.
          timeZoneName="UTC"
          value={new Date(Date.UTC(2020, 0, 15, hour, minute))}
          is24Hour={uses24HourClock}
          themeVariant={colorScheme}
          onValueChange={handleValueChange}
          onDismiss={closePicker}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
