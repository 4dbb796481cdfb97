import { StyleSheet } from 'react-native';
import { pluralize } from '../../copy/phrases';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsNarrow } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { VersionLegend } from '../version/VersionBadge';
import { WeekChart } from './WeekChart';

function Statistic({ value, label }) {
  const minWidth = useIsNarrow() ? '46%' : '16%';
  return (
    <Column accessible aria-label={`${value} ${label}`} style={{ flexGrow: 1, minWidth }}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" tone="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

/** `weekOffset` is 0 for the current week and negative for earlier ones. */
export function WeekRhythmCard({ summary, weekOffset, onChangeWeekOffset, onSelectDay }) {
  const { formatDateRange } = useDateFormatter();
  const { days, loggedDayCount, points, completionCount, restCount } = summary;
  const isCurrentWeek = weekOffset === 0;
  // A row of zeros would read as a score, so an empty week shows none.
  const isEmpty = loggedDayCount === 0;
  const emptyMessage = isCurrentWeek ? 'A fresh week. Start whenever you like.' : 'A quiet week';

  const weekSelector = (
    <Row style={styles.weekSelector}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="plain"
        size={18}
        onPress={() => onChangeWeekOffset(weekOffset - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="plain"
        size={18}
        isDisabled={isCurrentWeek}
        onPress={() => onChangeWeekOffset(weekOffset + 1)}
      />
    </Row>
  );

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="largeStrong" role="heading">
            {isCurrentWeek ? 'This week’s rhythm' : 'That week’s rhythm'}
          </AppText>
          <AppText variant="small" tone="textMuted">
            {formatDateRange(days[0].dateKey, days.at(-1).dateKey)}
          </AppText>
        </Column>
        {weekSelector}
      </Row>
      {!isEmpty && (
        <Row isWrapping>
          <Statistic value={loggedDayCount} label={`${pluralize(loggedDayCount, 'day')} of care`} />
          <Statistic value={points} label={pluralize(points, 'point')} />
          <Statistic value={completionCount} label={pluralize(completionCount, 'completion')} />
          <Statistic value={restCount} label="chose rest" />
        </Row>
      )}
      <WeekChart days={days} emptyMessage={isEmpty && emptyMessage} onSelectDay={onSelectDay} />
      {!isEmpty && <VersionLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  weekSelector: { gap: 0, marginRight: -spacing.md },
});
