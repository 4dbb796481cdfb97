import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { OverlayScreen } from '../common/OverlayScreen';
import { PhotoImage } from './PhotoImage';

export function PhotoViewer({ photos, index, dateKey, onChangeIndex, onRemove, onClose }) {
  const { formatShortDate } = useDateFormatter();
  const position = `Photo ${index + 1} of ${photos.length}`;

  function removePhoto() {
    onClose();
    onRemove(photos[index]);
  }

  return (
    <OverlayScreen
      title={formatShortDate(dateKey)}
      headerAction={<IconButton icon="trash-outline" label="Remove photo" onPress={removePhoto} />}
      onClose={onClose}
    >
      <PhotoImage
        photo={photos[index]}
        label={position}
        contentFit="contain"
        style={styles.image}
      />
      <Row isSpread>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => onChangeIndex(index - 1)}
        />
        <AppText variant="small" tone="textMuted">
          {position}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => onChangeIndex(index + 1)}
        />
      </Row>
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  image: {
    flex: 1,
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
