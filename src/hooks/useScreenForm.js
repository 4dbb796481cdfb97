// The valibot resolver would add a second, CommonJS copy of valibot to the bundle.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getSaveErrorMessage } from '../copy/errorText';
import { useExclusiveTask } from './useExclusiveTask';
import { useFeedback } from './useFeedback';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * A form that fills a screen. It asks before discarding input, treats a double tap as one submit,
 * and keeps its input when saving fails.
 */
export function useScreenForm({ schema, defaultValues, hasOtherChanges = false }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const form = useForm({
    defaultValues,
    resolver: standardSchemaResolver(schema),
    shouldFocusError: false,
  });
  const { isDirty, submitCount } = form.formState;
  const [runTask, isSaving] = useExclusiveTask();
  const [saveError, setSaveError] = useState(null);
  const [closeAction, setCloseAction] = useState(null);
  const isClosing = closeAction !== null;

  usePreventRemove((isDirty || hasOtherChanges) && !isClosing, async ({ data }) => {
    if (await requestConfirmation(DISCARD_DIALOG)) navigation.dispatch(data.action);
  });

  // In an effect, so that usePreventRemove has been disabled first.
  useEffect(() => {
    if (closeAction) navigation.dispatch(closeAction);
  }, [closeAction, navigation]);

  /** Runs `task` once at a time and reports its rejection in `saveError`. */
  async function runSave(task) {
    if (isClosing) return;
    setSaveError(null);
    await runTask(task).catch((error) => setSaveError(getSaveErrorMessage(error.code)));
  }

  return {
    form,
    submitCount,
    isSaving,
    saveError,
    runSave,
    submitForm: (onValid) => runSave(form.handleSubmit(onValid)),
    closeScreen: (action = CommonActions.goBack()) => setCloseAction(action),
  };
}
