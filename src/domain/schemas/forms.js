import * as v from 'valibot';
import { assignOrder } from '../lists';
import { checkInSchema, logSchema, routineSchema, stepSchema, stepsSchema } from './records';

// Form schemas normalize typed input and then apply the record schemas' rules.

function normalizeLine(text) {
  return text.trim().replace(/[\t\r\n ]+/g, ' ');
}

function createLineInputSchema(fieldSchema) {
  return v.pipe(v.string(), v.transform(normalizeLine), fieldSchema);
}

function createNoteInputSchema(fieldSchema) {
  return v.pipe(v.string(), v.trim(), fieldSchema);
}

/** Return leaves an empty row after the last step; blank rows are not steps. */
export function removeBlankSteps(steps) {
  return assignOrder(steps.filter((step) => step.title.trim() !== ''));
}

const stepInputSchema = v.object({
  ...v.pick(stepSchema, ['id', 'lightIncluded']).entries,
  title: createLineInputSchema(stepSchema.entries.title),
});

export const routineFormSchema = v.object({
  ...v.pick(routineSchema, ['category', 'timeOfDay', 'days', 'points', 'reminder']).entries,
  name: createLineInputSchema(routineSchema.entries.name),
  steps: v.pipe(v.array(stepInputSchema), v.transform(removeBlankSteps), stepsSchema),
});

export const checkInFormSchema = v.object({
  ...v.pick(checkInSchema, ['energy', 'stress', 'sleep', 'emotions']).entries,
  intention: createLineInputSchema(checkInSchema.entries.intention),
  note: createNoteInputSchema(checkInSchema.entries.note),
});

export const logFormSchema = v.object({
  checkedStepIds: logSchema.entries.stepsDone,
  note: createNoteInputSchema(logSchema.entries.note),
  photos: logSchema.entries.photos,
});
