import { StyleSheet } from 'react-native';
import { getOrderedWeekdays } from '../../domain/dates';
import { toggleItem } from '../../domain/lists';
import { useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Selectable } from '../common/Selectable';

export function WeekdayPicker({ days, labelPrefix = '', onChange }) {
  const firstWeekday = useAppStore((state) => state.locale.firstWeekday);
  const { formatWeekday } = useDateFormatter();
  return (
    <Row style={styles.row}>
      {getOrderedWeekdays(firstWeekday).map((weekday) => (
        <Selectable
          key={weekday}
          role="checkbox"
          label={labelPrefix + formatWeekday(weekday, 'long')}
          isSelected={days.includes(weekday)}
          onPress={() => onChange(toggleItem(days, weekday).sort())}
          style={styles.day}
        >
          {(tone) => (
            <AppText variant="bodyStrong" tone={tone} isScaleLimited>
              {formatWeekday(weekday, 'narrow')}
            </AppText>
          )}
        </Selectable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  day: { flex: 1 },
});
