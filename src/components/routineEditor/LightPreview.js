import { removeBlankSteps } from '../../domain/schemas/forms';
import { getLightSelectionKind, getVersionSteps } from '../../domain/steps';
import { usePalette } from '../../hooks/usePalette';
import { Notice } from '../common/Notice';
import { VersionIcon } from '../version/VersionIcon';

function describeLightVersion(steps) {
  if (steps.length === 0) return 'It appears here as you add steps.';
  const titles = getVersionSteps(steps, 'light')
    .map((step) => step.title.trim())
    .join(', ');

  switch (getLightSelectionKind(steps)) {
    case 'firstStep':
      return `${titles}\nWith no step marked, Light is just the first one.`;
    case 'sameAsFull':
      return steps.length === 1
        ? `${titles}\nWith one step, Light is the same as Full.`
        : `${titles}\nEvery step is marked, so Light is the same as Full.`;
    default:
      return titles;
  }
}

export function LightPreview({ steps }) {
  return (
    <Notice
      leading={<VersionIcon version="light" />}
      title="Your Light version"
      message={describeLightVersion(removeBlankSteps(steps))}
      colors={usePalette().light}
    />
  );
}
