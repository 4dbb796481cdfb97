import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../copy/labels';
import { CATEGORIES } from '../../domain/enums';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Selectable } from '../common/Selectable';

export function CategoryField({ control }) {
  const { field } = useController({ control, name: 'category' });
  const isLargeText = useIsLargeText();
  return (
    <Card title="Category">
      <Row role="radiogroup" aria-label="Category" isWrapping style={styles.grid}>
        {CATEGORIES.map((category) => (
          <Selectable
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
            style={[styles.tile, isLargeText && styles.fullWidthTile]}
          >
            {(tone) => (
              <>
                <Icon name={CATEGORY_ICONS[category]} tone={tone} />
                <AppText variant="captionStrong" tone={tone} isCentered>
                  {CATEGORY_LABELS[category]}
                </AppText>
              </>
            )}
          </Selectable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  fullWidthTile: { flexBasis: '100%' },
});
