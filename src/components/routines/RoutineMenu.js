import { useNavigation } from '@react-navigation/native';
import { REMINDER_UNSCHEDULED_MESSAGE } from '../../copy/errorText';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { selectTodayDateKey } from '../../store/selectors';
import { ActionSheet } from '../common/ActionSheet';

export function RoutineMenu({ routine, moveActions = [], onClose }) {
  const navigation = useNavigation();
  const { updateRoutine, deleteRoutine, loadDayRecords } = useActions();
  const { requestConfirmation, showToast, showSaveError } = useFeedback();
  const dateKey = useAppStore(selectTodayDateKey);
  const { id: routineId, name, archived } = routine;

  async function runRoutine() {
    await loadDayRecords([dateKey]);
    navigation.navigate('RunRoutine', { routineId, dateKey });
  }

  function toggleArchived() {
    const message = archived ? `${name} is back in your routines` : `${name} is archived`;
    updateRoutine(routineId, { archived: !archived }).then(
      (result) => showToast(result.isReminderUnscheduled ? REMINDER_UNSCHEDULED_MESSAGE : message),
      showSaveError,
    );
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message:
        'Its past logs stay in your history. To set it aside for a while, archive it instead.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await deleteRoutine(routineId).catch(showSaveError);
  }

  const actions = [
    {
      icon: 'create-outline',
      title: 'Edit',
      onPress: () => navigation.navigate('RoutineEditor', { routineId }),
    },
    !archived && { icon: 'play-outline', title: 'Do it today', onPress: runRoutine },
    ...moveActions,
    { icon: 'archive-outline', title: archived ? 'Unarchive' : 'Archive', onPress: toggleArchived },
    { icon: 'trash-outline', title: 'Delete', titleTone: 'danger', onPress: confirmDelete },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
