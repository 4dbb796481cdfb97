import { useNavigation } from '@react-navigation/native';
import { getSaveErrorMessage } from '../copy/errorText';
import { hasReachedRoutineLimit } from '../domain/routines';
import { useAppStore } from './useAppStore';
import { useFeedback } from './useFeedback';

/** Returns a function that opens the blank editor, or explains the limit before any typing. */
export function useOpenNewRoutine() {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const isAtLimit = useAppStore((state) => hasReachedRoutineLimit(state.routines));

  return function openNewRoutine() {
    if (isAtLimit) showToast(getSaveErrorMessage('routineLimit'));
    else navigation.navigate('RoutineEditor', {});
  };
}
