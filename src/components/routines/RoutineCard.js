import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../copy/phrases';
import { hasActiveReminder } from '../../domain/reminders';
import { getVersionSteps } from '../../domain/steps';
import { useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectIsCompactLayout } from '../../store/selectors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Row } from '../common/Layout';
import { VersionBadge } from '../version/VersionBadge';
import { RoutineRow } from './RoutineRow';

export function RoutineCard({ routine, trailing, onPress }) {
  const { formatSchedule, formatTime } = useDateFormatter();
  const isCompact = useAppStore(selectIsCompactLayout);
  const isUnscheduled = useAppStore((state) => state.unscheduledRoutineIds.includes(routine.id));
  const schedule = joinDetails(
    formatSchedule(routine.days),
    hasActiveReminder(routine) &&
      (isUnscheduled ? 'reminder not set' : formatTime(routine.reminder)),
  );

  return (
    <ListCard>
      <RoutineRow
        routine={routine}
        label={`${routine.name}, ${schedule}`}
        trailing={trailing && <View style={styles.trailing}>{trailing}</View>}
        onPress={onPress}
      >
        <AppText variant="small" tone="textMuted" style={!isCompact && styles.schedule}>
          {schedule}
        </AppText>
        {!isCompact && (
          <Row gap="xs" isWrapping>
            {['full', 'light'].map((version) => (
              <VersionBadge
                key={version}
                version={version}
                label={formatCount(getVersionSteps(routine.steps, version).length, 'step')}
              />
            ))}
          </Row>
        )}
      </RoutineRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  schedule: { marginTop: -spacing.xs, marginBottom: 2 },
  trailing: { marginRight: -spacing.sm },
});
