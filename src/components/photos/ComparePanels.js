import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from './PhotoImage';

export const SIDE_LABELS = { left: 'Left photo', right: 'Right photo' };

/** `entries` maps each side to `{ photo, dateKey }`. */
export function ComparePanels({ entries }) {
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();
  return (
    <Row style={styles.panels}>
      {Object.entries(entries).map(([side, { photo, dateKey }]) => (
        <Column key={side} gap="sm" isFlexible>
          <PhotoImage
            photo={photo}
            label={`${SIDE_LABELS[side]}, ${formatShortDate(dateKey)}`}
            contentFit="contain"
            style={styles.panelImage}
          />
          <AppText variant="bodyStrong" isCentered>
            {formatShortDate(dateKey)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function CompareThumbnail({ entry, isSelected, onPress }) {
  const styles = useStyles();
  const date = useDateFormatter().formatShortDate(entry.dateKey);
  return (
    <Touchable
      role="radio"
      label={`Photo from ${date}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}
    >
      <PhotoImage photo={entry.photo} style={styles.thumbnailImage} />
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} isCentered isScaleLimited>
        {date}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  panels: { alignItems: 'flex-start' },
  panelImage: { aspectRatio: 3 / 4, borderRadius: radius.card },
  thumbnail: {
    width: 92,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedThumbnail: { borderColor: palette.accentText },
  thumbnailImage: { aspectRatio: 1 },
}));
