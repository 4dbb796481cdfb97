import { useWatch } from 'react-hook-form';
import { EmotionsField } from '../../components/checkIn/EmotionsField';
import { ScaleSlider } from '../../components/checkIn/ScaleSlider';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextField } from '../../components/common/TextField';
import { VersionBadge } from '../../components/version/VersionBadge';
import { VERSION_LABELS } from '../../copy/labels';
import { getWeekday } from '../../domain/dates';
import { getGuidance } from '../../domain/guidance';
import { MAX_INTENTION_LENGTH, MAX_MOOD_NOTE_LENGTH } from '../../domain/limits';
import { checkInFormSchema } from '../../domain/schemas/forms';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayRecord } from '../../hooks/useDayRecords';
import { useScreenForm } from '../../hooks/useScreenForm';
import { selectTodayDateKey } from '../../store/selectors';
import { spacing } from '../../styles/spacing';

const DEFAULT_ANSWERS = { energy: 3, stress: 3, sleep: 3, emotions: [], intention: '', note: '' };

function SuggestionPreview({ control, label }) {
  const { version } = getGuidance(useWatch({ control }));
  return (
    <Row isCentered isWrapping accessible aria-label={`${label}: ${VERSION_LABELS[version]}`}>
      <AppText variant="small" tone="textMuted">
        {label}
      </AppText>
      <VersionBadge version={version} />
    </Row>
  );
}

export function CheckInScreen({ navigation, route }) {
  const { dateKey } = route.params;
  const { saveCheckIn } = useActions();
  const { formatWeekday } = useDateFormatter();
  const isToday = useAppStore(selectTodayDateKey) === dateKey;
  const { form, submitForm, submitCount, isSaving, saveError, closeScreen } = useScreenForm({
    schema: checkInFormSchema,
    defaultValues: useDayRecord(dateKey).checkIn ?? DEFAULT_ANSWERS,
  });
  const { control } = form;

  async function saveAnswers(answers) {
    await saveCheckIn(dateKey, answers);
    closeScreen();
  }

  const title = isToday
    ? 'How are you today?'
    : `How was ${formatWeekday(getWeekday(dateKey), 'long')}?`;

  const footer = (
    <>
      <SuggestionPreview control={control} label={isToday ? 'Today’s suggestion' : 'Suggestion'} />
      <Button label="Save check-in" isBusy={isSaving} onPress={() => submitForm(saveAnswers)} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} isModal onClose={navigation.goBack} />}
      footer={footer}
      footerError={saveError}
      submitCount={submitCount}
    >
      <Card style={{ gap: spacing.lg }}>
        <ScaleSlider control={control} scale="energy" label="Energy" />
        <ScaleSlider control={control} scale="stress" label="Stress" />
        <ScaleSlider control={control} scale="sleep" label="Sleep quality" />
      </Card>
      <EmotionsField control={control} />
      <TextField
        control={control}
        name="intention"
        label={isToday ? 'Today’s intention' : 'Intention'}
        placeholder="One small thing, if you like"
        maxLength={MAX_INTENTION_LENGTH}
      />
      <TextField
        control={control}
        name="note"
        label="Mood note"
        placeholder="Anything on your mind"
        maxLength={MAX_MOOD_NOTE_LENGTH}
        isNote
      />
    </Screen>
  );
}
