import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/spacing';

/** `gap` names a spacing token. */
export function Row({ gap = 'sm', isWrapping, isSpread, isCentered, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        isCentered && styles.centeredRow,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** `isFlexible` fills the remaining width of a Row. */
export function Column({ gap, isFlexible, isCentered, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centeredColumn,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centeredRow: { justifyContent: 'center' },
  centeredColumn: { alignItems: 'center' },
  flexible: { flex: 1 },
});
