import { sortByOrder } from './lists';

/** Light falls back to the first step when no step has `lightIncluded`. */
export function getVersionSteps(steps, version) {
  if (version === 'skipped') return [];
  const orderedSteps = sortByOrder(steps);
  if (version === 'full') return orderedSteps;
  const lightSteps = orderedSteps.filter((step) => step.lightIncluded);
  return lightSteps.length > 0 ? lightSteps : orderedSteps.slice(0, 1);
}

export function getOmittedSteps(steps, version) {
  const versionSteps = getVersionSteps(steps, version);
  return sortByOrder(steps).filter((step) => !versionSteps.includes(step));
}

function getVersionStepIds(steps, version) {
  return getVersionSteps(steps, version).map((step) => step.id);
}

/** Checking is optional: with none of the version's steps checked, all of them count as done. */
export function getDoneStepIds(steps, version, checkedStepIds) {
  const stepIds = getVersionStepIds(steps, version);
  const checkedVersionStepIds = stepIds.filter((id) => checkedStepIds.includes(id));
  return checkedVersionStepIds.length > 0 ? checkedVersionStepIds : stepIds;
}

/** A fully checked version stays fully checked when a saved log changes to another version. */
export function convertCheckedStepIds(steps, checkedStepIds, fromVersion, toVersion) {
  const fromStepIds = getVersionStepIds(steps, fromVersion);
  const isFullyChecked =
    checkedStepIds.length === fromStepIds.length &&
    fromStepIds.every((id) => checkedStepIds.includes(id));
  return isFullyChecked ? getVersionStepIds(steps, toVersion) : checkedStepIds;
}

/** Classifies how Light relates to Full: 'sameAsFull', 'firstStep' or 'markedSteps'. */
export function getLightSelectionKind(steps) {
  if (getOmittedSteps(steps, 'light').length === 0) return 'sameAsFull';
  return steps.some((step) => step.lightIncluded) ? 'markedSteps' : 'firstStep';
}
