import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Row } from './Layout';

/** `accessory` is drawn opposite the title. */
export function Card({ title, titleVariant = 'bodyStrong', accessory, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.card, style]}>
      {title && (
        <Row isSpread isWrapping>
          <AppText variant={titleVariant} role="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  surface: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  card: { paddingVertical: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: palette.border },
}));
