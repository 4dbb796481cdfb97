import { StyleSheet } from 'react-native';
import { RoundAccentButton } from '../../components/common/RoundAccentButton';
import { Screen } from '../../components/common/Screen';
import { TabTitle } from '../../components/common/ScreenHeader';
import { ArchivedRoutines } from '../../components/routines/ArchivedRoutines';
import { NoRoutinesCard } from '../../components/routines/NoRoutinesCard';
import { RoutineGroup } from '../../components/routines/RoutineGroup';
import { getActiveRoutines, groupByTimeOfDay } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenNewRoutine } from '../../hooks/useOpenNewRoutine';
import { spacing } from '../../styles/spacing';

export function RoutinesScreen() {
  const routines = useAppStore((state) => state.routines);
  const openNewRoutine = useOpenNewRoutine();
  const groups = groupByTimeOfDay(getActiveRoutines(routines));
  const archivedRoutines = routines.filter((routine) => routine.archived);
  const hasArchivedRoutines = archivedRoutines.length > 0;

  const addButton = groups.length > 0 && (
    <RoundAccentButton
      icon="add"
      label="Create a routine"
      size={56}
      onPress={openNewRoutine}
      style={styles.addButton}
    />
  );

  return (
    <Screen floatingAction={addButton}>
      <TabTitle>Routines</TabTitle>
      {groups.length === 0 && (
        <NoRoutinesCard title={hasArchivedRoutines ? 'No active routines' : undefined} />
      )}
      {groups.map((group) => (
        <RoutineGroup key={group.timeOfDay} {...group} />
      ))}
      {hasArchivedRoutines && <ArchivedRoutines routines={archivedRoutines} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { position: 'absolute', right: spacing.xl, bottom: spacing.page },
});
