import { CATEGORY_LABELS } from '../../copy/labels';
import { joinDetails } from '../../copy/phrases';
import { MAX_LOG_NOTE_LENGTH } from '../../domain/limits';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';
import { IllustratedCard } from '../version/IllustratedCard';
import { StepChecklist } from './StepChecklist';

// The parts that Run Routine and Log Detail share.

export function LogSubtitle({ dateKey, category, isRoutineDeleted }) {
  const { formatRelativeDate } = useDateFormatter();
  return (
    <AppText variant="small" tone="textMuted" isCentered style={{ marginTop: -spacing.sm }}>
      {joinDetails(
        formatRelativeDate(dateKey),
        CATEGORY_LABELS[category],
        isRoutineDeleted && 'deleted routine',
      )}
    </AppText>
  );
}

export function VersionSteps({ control, steps, version }) {
  if (version !== 'skipped') {
    return <StepChecklist control={control} steps={steps} version={version} />;
  }
  return (
    <IllustratedCard
      version="skipped"
      headline="Rest is part of it"
      line="Nothing to tick off. Your routine will be here when you’re ready."
    />
  );
}

export function LogNoteField({ control, children }) {
  return (
    <TextField
      control={control}
      name="note"
      label="Note"
      placeholder="Anything you’d like to remember"
      maxLength={MAX_LOG_NOTE_LENGTH}
      isNote
    >
      {children}
    </TextField>
  );
}
