import { Fragment } from 'react';
import { TIME_OF_DAY_LABELS } from '../../copy/labels';
import { formatCount } from '../../copy/phrases';
import { findRoutineLog } from '../../domain/dayRecords';
import { sumPoints } from '../../domain/points';
import { getUnloggedRoutines, groupByTimeOfDay } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { useQuickLog } from '../../hooks/useQuickLog';
import { selectIsCompactLayout } from '../../store/selectors';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { HomeRoutineRow } from './HomeRoutineRow';

export function DayRoutines({ routines, dayRecord, suggestedVersion }) {
  const isCompact = useAppStore(selectIsCompactLayout);
  const logRoutines = useQuickLog(dayRecord.date);
  const unloggedRoutines = getUnloggedRoutines(routines, dayRecord);
  const isRestDay = suggestedVersion === 'skipped';

  const restButton = unloggedRoutines.length > 0 && (
    <Button
      label="Rest for the remaining routines"
      variant={isRestDay ? 'rest' : 'link'}
      icon={isRestDay ? 'moon' : 'moon-outline'}
      onPress={() => logRoutines(unloggedRoutines, 'skipped')}
    />
  );

  function renderRow(routine) {
    return (
      <HomeRoutineRow
        key={routine.id}
        routine={routine}
        log={findRoutineLog(dayRecord, routine.id)}
        dateKey={dayRecord.date}
        suggestedVersion={suggestedVersion}
        onQuickLog={logRoutines}
      />
    );
  }

  function renderCards(groupRoutines) {
    if (isCompact) return <ListCard>{groupRoutines.map(renderRow)}</ListCard>;
    return groupRoutines.map((routine) => (
      <ListCard key={routine.id}>{renderRow(routine)}</ListCard>
    ));
  }

  return (
    <>
      {isRestDay && restButton}
      {groupByTimeOfDay(routines).map((group) => (
        <Fragment key={group.timeOfDay}>
          <SectionTitle>{TIME_OF_DAY_LABELS[group.timeOfDay]}</SectionTitle>
          {renderCards(group.routines)}
        </Fragment>
      ))}
      {!isRestDay && restButton}
      {unloggedRoutines.length === 0 && (
        <ListCard>
          <ListRow
            icon="heart"
            title="That’s enough for one day"
            subtitle={`Everything is logged, with ${formatCount(sumPoints(dayRecord.logs), 'point')} of care.`}
          />
        </ListCard>
      )}
    </>
  );
}
