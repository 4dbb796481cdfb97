import { useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { MAX_STEP_COUNT } from '../domain/limits';

export function createDraftStep(title = '') {
  return { id: createUuid(), title, lightIncluded: false };
}

/** Edits the `steps` field of the routine form. `newStepId` is the row that takes focus. */
export function useStepEditor(control) {
  const { field, fieldState } = useController({ control, name: 'steps' });
  const [newStepId, setNewStepId] = useState(null);
  const steps = field.value;
  const canAddStep = steps.length < MAX_STEP_COUNT;

  function replaceStep(step, replacements) {
    field.onChange(steps.flatMap((other) => (other.id === step.id ? replacements : other)));
  }

  function insertStep(index) {
    const step = createDraftStep();
    setNewStepId(step.id);
    field.onChange([...steps.slice(0, index), step, ...steps.slice(index)]);
  }

  /** Each further line of a pasted list becomes a step. */
  function changeTitle(step, text) {
    const [title, ...otherTitles] = text.split(/\s*\n\s*/);
    const addedSteps = otherTitles.map((otherTitle) => createDraftStep(otherTitle));
    if (addedSteps.length > 0) setNewStepId(addedSteps.at(-1).id);
    replaceStep(step, [{ ...step, title }, ...addedSteps]);
  }

  return {
    steps,
    newStepId,
    canAddStep,
    errorMessage: fieldState.error?.message,
    insertStep,
    changeTitle,
    toggleLight: (step) => replaceStep(step, [{ ...step, lightIncluded: !step.lightIncluded }]),
    removeStep: (step) => replaceStep(step, []),
    reorderSteps: (ids) => field.onChange(ids.map((id) => steps.find((step) => step.id === id))),
  };
}
