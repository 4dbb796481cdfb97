import { useState } from 'react';
import { TIME_OF_DAY_LABELS } from '../../copy/labels';
import { useActions } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { spacing } from '../../styles/spacing';
import { SectionTitle } from '../common/SectionTitle';
import { DragHandle, getMoveActions, SortableList } from '../common/SortableList';
import { RoutineCard } from './RoutineCard';
import { RoutineMenu } from './RoutineMenu';

export function RoutineGroup({ timeOfDay, routines }) {
  const { reorderRoutines } = useActions();
  const { showSaveError } = useFeedback();
  const [menuRoutine, setMenuRoutine] = useState(null);
  const [listKey, setListKey] = useState(0);
  const ids = routines.map((routine) => routine.id);

  function handleReorder(orderedIds) {
    reorderRoutines(orderedIds).catch((error) => {
      showSaveError(error);
      // The list keeps the dragged order internally; remounting restores the stored one.
      setListKey(listKey + 1);
    });
  }

  function renderItem({ item: routineId }) {
    const routine = routines.find(({ id }) => id === routineId);
    const openMenu = () => setMenuRoutine(routine);
    const handle = ids.length > 1 && (
      <DragHandle label={`Reorder ${routine.name}`} onPress={openMenu} />
    );
    return <RoutineCard routine={routine} trailing={handle} onPress={openMenu} />;
  }

  return (
    <>
      <SectionTitle>{TIME_OF_DAY_LABELS[timeOfDay]}</SectionTitle>
      <SortableList
        key={listKey}
        ids={ids}
        gap={spacing.md}
        renderItem={renderItem}
        onReorder={handleReorder}
      />
      {menuRoutine && (
        <RoutineMenu
          routine={menuRoutine}
          moveActions={getMoveActions(ids, menuRoutine.id, handleReorder)}
          onClose={() => setMenuRoutine(null)}
        />
      )}
    </>
  );
}
