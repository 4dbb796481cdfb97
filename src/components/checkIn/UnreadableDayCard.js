import { useActions } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function UnreadableDayCard({ dateKey }) {
  const { loadDayRecords, discardUnreadableDay } = useActions();
  const { formatLongDate } = useDateFormatter();
  const { requestConfirmation, showSaveError } = useFeedback();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this day?',
      message: `The check-in and logs for ${formatLongDate(dateKey)} will be removed from this phone. Other days stay as they are.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardUnreadableDay(dateKey).catch(showSaveError);
  }

  return (
    <EmptyState
      icon="document-outline"
      title="This day couldn’t be read"
      message="Nothing has been changed, and your other days aren’t affected."
    >
      <Button label="Try again" variant="secondary" onPress={() => loadDayRecords([dateKey])} />
      <Button label="Discard this day" variant="link" onPress={confirmDiscard} />
    </EmptyState>
  );
}
