import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

export function Chip({ label, isSelected, onPress }) {
  return (
    <Selectable
      role="checkbox"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      {(tone) => (
        <>
          {/* An icon in both states keeps the width fixed, so a tap never moves other chips. */}
          <Icon name={isSelected ? 'checkmark' : 'add'} size={16} tone={tone} />
          <AppText variant="smallStrong" tone={tone}>
            {label}
          </AppText>
        </>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', gap: 2, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
