import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { RoutineCard } from './RoutineCard';
import { RoutineMenu } from './RoutineMenu';

export function ArchivedRoutines({ routines }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [menuRoutine, setMenuRoutine] = useState(null);
  return (
    <>
      <Button
        label={`Archived (${routines.length})`}
        variant="link"
        icon="archive-outline"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded &&
        routines.map((routine) => (
          <RoutineCard key={routine.id} routine={routine} onPress={() => setMenuRoutine(routine)} />
        ))}
      {menuRoutine && <RoutineMenu routine={menuRoutine} onClose={() => setMenuRoutine(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: spacing.xs },
});
