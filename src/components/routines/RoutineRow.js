import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../copy/labels';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { selectIsCompactLayout } from '../../store/selectors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

/** A routine's row on Home and in Routines. `children` follow the name. */
export function RoutineRow({ routine, label, trailing, onPress, children }) {
  const isCompact = useAppStore(selectIsCompactLayout);
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <Touchable
        label={label}
        onPress={onPress}
        style={[styles.button, isCompact && styles.compactButton]}
      >
        {!isCompact && !isLargeText && (
          <IconBadge icon={CATEGORY_ICONS[routine.category]} size={44} isSquare />
        )}
        <View style={[styles.text, isCompact && styles.compactText]}>
          <AppText variant="bodyStrong">{routine.name}</AppText>
          {children}
        </View>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md + 2,
  },
  compactButton: { minHeight: 56, paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  compactText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
