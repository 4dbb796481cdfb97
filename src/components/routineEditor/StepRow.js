import { createContext, useContext } from 'react';
import { Keyboard, View } from 'react-native';
import { getExcessLengthMessage } from '../../copy/errorText';
import { MAX_STEP_TITLE_LENGTH } from '../../domain/limits';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { MIN_TARGET_SIZE, radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldError } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { DragHandle } from '../common/SortableList';
import { Touchable } from '../common/Touchable';

// The sortable list passes new props one render late, which would move a controlled input's
// cursor. Context reaches the rows in the same render.
export const StepEditorContext = createContext(null);

function LightToggle({ label, isChecked, onPress }) {
  const styles = useStyles();
  const palette = usePalette();
  const color = isChecked ? palette.light.text : palette.textMuted;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.toggle}
    >
      <Row gap="xs" style={[styles.pill, isChecked && styles.checkedPill]}>
        <Icon name={isChecked ? 'checkmark' : 'add'} size={16} color={color} />
        <AppText variant="smallStrong" color={color}>
          Light
        </AppText>
      </Row>
    </Touchable>
  );
}

export function StepRow({ stepId }) {
  const styles = useStyles();
  const editor = useContext(StepEditorContext);
  const isLargeText = useIsLargeText();
  const index = editor.steps.findIndex(({ id }) => id === stepId);
  if (index === -1) return null;

  const step = editor.steps[index];
  const stepNumber = index + 1;
  const errorMessage = getExcessLengthMessage(step.title, MAX_STEP_TITLE_LENGTH);

  function handleReturn() {
    if (step.title.trim() !== '' && editor.canAddStep) editor.insertStep(index + 1);
    else Keyboard.dismiss();
  }

  const input = (
    <AppTextInput
      label={`Step ${stepNumber}`}
      placeholder={index === 0 ? 'First step' : 'Next step'}
      value={step.title}
      autoFocus={stepId === editor.newStepId}
      onChangeText={(text) => editor.changeTitle(step, text)}
      submitBehavior="submit"
      enterKeyHint="next"
      onSubmitEditing={handleReturn}
      style={[styles.input, !isLargeText && styles.inlineInput]}
    />
  );

  return (
    <View style={styles.step}>
      {isLargeText && input}
      <View style={styles.controls}>
        <DragHandle label={`Reorder step ${stepNumber}`} onPress={() => editor.openMenu(stepId)} />
        {!isLargeText && input}
        <LightToggle
          label={`Include step ${stepNumber} in Light`}
          isChecked={step.lightIncluded}
          onPress={() => editor.toggleLight(step)}
        />
        <IconButton
          icon="close"
          label={`Remove step ${stepNumber}`}
          variant="plain"
          tone="textMuted"
          size={18}
          onPress={() => editor.removeStep(step)}
        />
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  step: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
  },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  inlineInput: { flex: 1, marginRight: spacing.sm },
  toggle: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.surfaceMuted,
    backgroundColor: palette.surfaceMuted,
  },
  checkedPill: { borderColor: palette.light.text, backgroundColor: palette.light.tint },
}));
