import { useOpenNewRoutine } from '../../hooks/useOpenNewRoutine';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { VersionCircleRow } from '../version/VersionIcon';

export function NoRoutinesCard({ title = 'No routines yet' }) {
  const openNewRoutine = useOpenNewRoutine();
  return (
    <EmptyState
      artwork={<VersionCircleRow />}
      title={title}
      message={'Start with something small.\nOne step is a whole routine.'}
    >
      <Button label="Create a routine" icon="add" onPress={openNewRoutine} />
    </EmptyState>
  );
}
