import { VERSION_LABELS } from '../../copy/labels';
import { VERSIONS } from '../../domain/enums';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { VersionCircle } from './VersionIcon';

const VERSION_DESCRIPTIONS = {
  full: 'Every step, for all of the routine’s points.',
  light: 'Only the steps you mark Light, for half the points, rounded up.',
  skipped: 'No steps. Choosing rest is care too, and earns 1 point.',
};

export function VersionGuide() {
  return (
    <ListCard>
      {VERSIONS.map((version) => (
        <ListRow
          key={version}
          leading={<VersionCircle version={version} />}
          title={VERSION_LABELS[version]}
          subtitle={VERSION_DESCRIPTIONS[version]}
        />
      ))}
    </ListCard>
  );
}
