import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../copy/phrases';
import { getWeekday } from '../../domain/dates';
import { useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { selectTodayDateKey } from '../../store/selectors';
import { radius, spacing } from '../../styles/spacing';
import { AccentFill } from '../common/AccentFill';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';
import { BAR_AREA_HEIGHT, BAR_WIDTH, WeekBars } from './WeekBars';

function describeDay({ points, isUnreadable }) {
  if (isUnreadable) return 'couldn’t be read';
  return points > 0 ? formatCount(points, 'point') : 'no logs';
}

function DayButton({ day, onPress }) {
  const styles = useStyles();
  const { formatLongDate, formatWeekday } = useDateFormatter();
  const isToday = useAppStore(selectTodayDateKey) === day.dateKey;
  return (
    <Touchable
      label={`${formatLongDate(day.dateKey)}, ${describeDay(day)}`}
      onPress={onPress}
      style={styles.day}
    >
      <View style={styles.barArea}>
        {day.isUnreadable && <Icon name="help-circle-outline" size={20} tone="textMuted" />}
        {day.points === 0 && <View style={styles.emptyBar} />}
      </View>
      <View style={styles.dayLabel}>
        {isToday && <AccentFill />}
        <AppText
          variant="captionStrong"
          tone={isToday ? 'onAccent' : 'textMuted'}
          isScaleLimited
          numberOfLines={1}
        >
          {formatWeekday(getWeekday(day.dateKey), 'short')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A screen reader sees the chart as one image, so each column has a labelled button over it. */
export function WeekChart({ days, emptyMessage, onSelectDay }) {
  const palette = usePalette();
  const styles = useStyles();
  // An estimate for the first frame: the window less the gutters and the card's padding.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * spacing.lg);
  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.bars} aria-hidden>
        <WeekBars days={days} width={width} />
      </View>
      {emptyMessage && (
        <View style={styles.emptyMessage}>
          <IconBadge icon="leaf-outline" size={56} colors={palette.light} />
          <AppText variant="small" tone="textMuted" isCentered isScaleLimited>
            {emptyMessage}
          </AppText>
        </View>
      )}
      {days.map((day) => (
        <DayButton key={day.dateKey} day={day} onPress={() => onSelectDay(day.dateKey)} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flexDirection: 'row' },
  bars: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  emptyMessage: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: spacing.sm,
  },
  day: { flex: 1, alignItems: 'center', gap: spacing.sm },
  barArea: {
    height: BAR_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  emptyBar: {
    width: BAR_WIDTH,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  dayLabel: {
    width: '100%',
    maxWidth: 40,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
}));
