import { View } from 'react-native';
import { VERSION_LABELS } from '../../copy/labels';
import { getWeekday } from '../../domain/dates';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsNarrow } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { VersionCircle } from '../version/VersionIcon';

const CELL_SIZE = 28;

function GridRow({ title, cells, renderCell, ...viewProps }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.stackedRow : styles.row} {...viewProps}>
      {title}
      <View style={styles.cells} aria-hidden>
        {cells.map((cell) => (
          <View key={cell.dateKey} style={styles.cell}>
            {renderCell(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}

export function RoutineGrid({ rows }) {
  const styles = useStyles();
  const { formatWeekday } = useDateFormatter();

  function describeRow({ name, cells }) {
    const entries = cells
      .filter((cell) => cell.version)
      .map(
        (cell) =>
          `${formatWeekday(getWeekday(cell.dateKey), 'long')} ${VERSION_LABELS[cell.version]}`,
      );
    return `${name}: ${entries.join(', ')}`;
  }

  function renderWeekday({ dateKey }) {
    return (
      <AppText variant="captionStrong" tone="textMuted" isScaleLimited>
        {formatWeekday(getWeekday(dateKey), 'narrow')}
      </AppText>
    );
  }

  function renderVersion({ version }) {
    return version ? (
      <VersionCircle version={version} size={CELL_SIZE} />
    ) : (
      <View style={styles.dot} />
    );
  }

  const heading = (
    <AppText variant="largeStrong" role="heading">
      By routine
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <GridRow title={heading} cells={rows[0].cells} renderCell={renderWeekday} />
      {rows.map((row) => (
        <GridRow
          key={row.routineId}
          accessible
          aria-label={describeRow(row)}
          title={<AppText variant="small">{row.name}</AppText>}
          cells={row.cells}
          renderCell={renderVersion}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedRow: { gap: spacing.xs },
  cells: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  cell: { width: CELL_SIZE, minHeight: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: palette.track },
}));
