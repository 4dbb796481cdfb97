import { TextInput } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { textStyles } from '../../styles/textStyles';

/** Always multiline, so that long text wraps. It has no maxLength, which would cut pasted text. */
export function AppTextInput({ label, style, ...inputProps }) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      keyboardAppearance={palette.colorScheme}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accentText}
      selectionColor={palette.full.fill}
      style={[textStyles.body, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}
