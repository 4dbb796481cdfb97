import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import {
  ComparePanels,
  CompareThumbnail,
  SIDE_LABELS,
} from '../../components/photos/ComparePanels';
import { HistoryStatus } from '../../components/progress/HistoryStatus';
import { EMPTY_HISTORY_FILTER } from '../../domain/history';
import { getComparablePhotos, getDefaultComparison } from '../../domain/photoComparison';
import { useHistory } from '../../hooks/useHistory';

export function CompareScreen({ navigation, route }) {
  const { routineId, dateKey, photos } = route.params;
  const filter = useMemo(
    () => ({ ...EMPTY_HISTORY_FILTER, routineId, hasPhotos: true }),
    [routineId],
  );
  const { dayRecords, status, loadMore } = useHistory(filter);
  const [activeSide, setActiveSide] = useState('left');
  const [chosenEntries, setChosenEntries] = useState({});

  const entries = getComparablePhotos(dayRecords, { routineId, dateKey, photos });
  const canCompare = entries.length >= 2;
  const comparison = { ...getDefaultComparison(entries, dateKey), ...chosenEntries };

  function renderThumbnail({ item }) {
    return (
      <CompareThumbnail
        entry={item}
        isSelected={item.photo.id === comparison[activeSide].photo.id}
        onPress={() => setChosenEntries({ ...comparison, [activeSide]: item })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Compare" onClose={navigation.goBack} />}>
      {canCompare && (
        <>
          <ComparePanels entries={comparison} />
          <Card title="Photos of this routine">
            <SegmentedControl
              label="Side to change"
              optionLabels={SIDE_LABELS}
              value={activeSide}
              onChange={setActiveSide}
            />
            <FlatList
              horizontal
              data={entries}
              keyExtractor={(entry) => entry.photo.id}
              renderItem={renderThumbnail}
              onEndReached={status === 'idle' ? loadMore : undefined}
              showsHorizontalScrollIndicator={false}
            />
          </Card>
        </>
      )}
      {!canCompare && status === 'complete' && (
        <EmptyState
          icon="images-outline"
          title="One more photo to compare"
          message="Add another to this log, or to any other day of this routine, and they’ll appear here side by side."
        />
      )}
      <HistoryStatus status={status} onRetry={loadMore} />
    </Screen>
  );
}
