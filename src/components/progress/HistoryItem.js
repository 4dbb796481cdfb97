import { memo } from 'react';
import { View } from 'react-native';
import { summarizeCheckIn } from '../../copy/logText';
import { joinDetails } from '../../copy/phrases';
import { filterLogs } from '../../domain/history';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/usePalette';
import { MIN_TARGET_SIZE, radius, spacing } from '../../styles/spacing';
import { UnreadableDayCard } from '../checkIn/UnreadableDayCard';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { LogRow } from './LogRow';

/** Each log is its own list item, so that a day of 100 logs is virtualized too. */
export function createHistoryItems(dayRecords, filter) {
  return dayRecords.flatMap((dayRecord) => [
    { id: dayRecord.date, dayRecord },
    ...filterLogs(dayRecord.logs, filter).map((log, index, logs) => ({
      id: log.id,
      log,
      isFirst: index === 0,
      isLast: index === logs.length - 1,
    })),
  ]);
}

function DayHeading({ dayRecord, onPress }) {
  const styles = useStyles();
  const date = useDateFormatter().formatRelativeDate(dayRecord.date);
  const summary = dayRecord.checkIn && summarizeCheckIn(dayRecord.checkIn);
  return (
    <>
      <Touchable label={joinDetails(date, summary)} onPress={onPress} style={styles.heading}>
        <AppText variant="small" tone="textMuted">
          <AppText variant="smallStrong">{date}</AppText>
          {summary && ` · ${summary}`}
        </AppText>
        <Icon name="chevron-forward" size={14} tone="textMuted" />
      </Touchable>
      {dayRecord.isUnreadable && <UnreadableDayCard dateKey={dayRecord.date} />}
    </>
  );
}

export const HistoryItem = memo(function HistoryItem({
  dayRecord,
  log,
  isFirst,
  isLast,
  onSelectDay,
  onOpenLog,
}) {
  const styles = useStyles();
  if (dayRecord) {
    return <DayHeading dayRecord={dayRecord} onPress={() => onSelectDay(dayRecord.date)} />;
  }
  return (
    <View style={[styles.log, isFirst && styles.firstLog, isLast && styles.lastLog]}>
      {!isFirst && <Divider />}
      <LogRow log={log} onPress={onOpenLog} />
    </View>
  );
});

const useStyles = createStylesHook((palette) => {
  // A border replaces the card shadow, which would show between the rows of one day.
  const borderWidth = Math.max(palette.outlineWidth, 1);
  return {
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      minHeight: MIN_TARGET_SIZE,
      marginTop: spacing.xs,
      padding: spacing.xs,
    },
    log: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    firstLog: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastLog: {
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
});
