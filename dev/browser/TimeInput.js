import { textStyles } from '../../src/styles/textStyles';

/** Stands in for @react-native-community/datetimepicker in time mode. */
export function TimeInput({ value, themeVariant, onValueChange }) {
  function handleChange(event) {
    if (event.target.value) onValueChange(event, new Date(`2020-01-15T${event.target.value}Z`));
  }

  const style = {
    alignSelf: 'center',
    padding: 12,
    border: '1px solid',
    borderRadius: 14,
    background: 'none',
    colorScheme: themeVariant,
    fontFamily: textStyles.bodyStrong.fontFamily,
    fontSize: 22,
  };
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={value.toISOString().slice(11, 16)}
      onChange={handleChange}
      style={style}
    />
  );
}
