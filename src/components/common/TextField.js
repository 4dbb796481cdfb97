import { useState } from 'react';
import { useController } from 'react-hook-form';
import { getExcessLengthMessage } from '../../copy/errorText';
import { countCodePoints } from '../../domain/limits';
import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { FieldError } from './ErrorText';

/** A card with a label, a counter and an input bound to a form field. */
export function TextField({ control, name, label, placeholder, maxLength, isNote, children }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(field.value.trim());
  const errorMessage = getExcessLengthMessage(field.value, maxLength) ?? fieldState.error?.message;

  const counter = (
    <AppText
      variant="caption"
      tone={length > maxLength ? 'danger' : 'textMuted'}
      aria-label={`${length} of ${maxLength} characters`}
    >
      {length} / {maxLength}
    </AppText>
  );

  return (
    <Card title={label} accessory={counter}>
      <AppTextInput
        label={label}
        placeholder={placeholder}
        value={field.value}
        onChangeText={(text) => field.onChange(isNote ? text : text.replace(/[\r\n]+/g, ' '))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        submitBehavior={isNote ? 'newline' : 'blurAndSubmit'}
        enterKeyHint={isNote ? 'enter' : 'done'}
        style={[
          styles.input,
          isNote && styles.note,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    minHeight: 48,
    padding: spacing.md,
    // iOS ignores the top value of `padding` on a multiline input.
    paddingTop: spacing.md,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.input,
  },
  note: { minHeight: 72 },
  focused: { borderColor: palette.accentText, boxShadow: `0 0 0 1px ${palette.accentText}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
}));
