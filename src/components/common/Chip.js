import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

const ICON_SIZE = 14;
const ICON_GAP = 2;
const PADDING = spacing.lg;

export function Chip({ label, isSelected, onPress }) {
  return (
    <Selectable
      role="checkbox"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {(tone) => (
        <>
          {isSelected && <Icon name="checkmark" size={ICON_SIZE} tone={tone} />}
          <AppText variant="smallStrong" tone={tone}>
            {label}
          </AppText>
        </>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', gap: ICON_GAP, paddingHorizontal: PADDING },
  // The same width in both states, so that a tap never moves other chips.
  selectedChip: { paddingHorizontal: PADDING - (ICON_SIZE + ICON_GAP) / 2 },
});
