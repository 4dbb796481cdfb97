import { describeLog } from '../../copy/logText';
import { formatCount } from '../../copy/phrases';
import { useRoutine } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { VersionCircle } from '../version/VersionIcon';

export function LogRow({ log, onPress }) {
  const description = describeLog(log, !useRoutine(log.routineId));
  const points = (
    <AppText variant="smallStrong" tone="textMuted">
      +{log.pointsEarned}
    </AppText>
  );
  return (
    <ListRow
      leading={<VersionCircle version={log.version} />}
      title={log.routineName}
      subtitle={description}
      label={`${log.routineName}, ${description}, ${formatCount(log.pointsEarned, 'point')}`}
      trailing={points}
      onPress={() => onPress(log)}
    />
  );
}
