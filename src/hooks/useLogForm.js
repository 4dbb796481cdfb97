import { useState } from 'react';
import { getLogFormValues } from '../domain/logs';
import { logFormSchema } from '../domain/schemas/forms';
import { convertCheckedStepIds } from '../domain/steps';
import { useDraftPhotos } from './useDraftPhotos';
import { useExclusiveTask } from './useExclusiveTask';
import { useScreenForm } from './useScreenForm';

/** The form of Run Routine and Log Detail. `log` is undefined for a new log. */
export function useLogForm({ log, suggestedVersion }) {
  const [version, setVersion] = useState(log?.version ?? suggestedVersion);
  const [runImport, isImporting, waitForImport] = useExclusiveTask();
  const screenForm = useScreenForm({
    schema: logFormSchema,
    defaultValues: getLogFormValues(log),
    hasOtherChanges: isImporting || (Boolean(log) && version !== log.version),
  });
  const { form, runSave } = screenForm;
  const draftPhotos = { ...useDraftPhotos(form, runImport), isImporting };

  function getCheckedStepIds(targetVersion) {
    const stepIds = form.getValues('checkedStepIds');
    return log ? convertCheckedStepIds(log.steps, stepIds, version, targetVersion) : stepIds;
  }

  function selectVersion(nextVersion) {
    form.setValue('checkedStepIds', getCheckedStepIds(nextVersion));
    setVersion(nextVersion);
  }

  /** Validates the form and calls `onValid(draft)`, after any running photo import has ended. */
  function submitLog(savedVersion, onValid) {
    const submitValues = form.handleSubmit((values) =>
      onValid({
        ...values,
        version: savedVersion,
        checkedStepIds: getCheckedStepIds(savedVersion),
      }),
    );
    return runSave(async () => {
      await waitForImport();
      await submitValues();
    });
  }

  return { ...screenForm, version, draftPhotos, selectVersion, submitLog };
}
