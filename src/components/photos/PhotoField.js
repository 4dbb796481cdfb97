import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { useServices } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Row } from '../common/Layout';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { CameraOverlay } from './CameraOverlay';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const ERROR_MESSAGES = {
  imageUnreadable:
    'A photo couldn’t be added. Try another one, or check that your phone has free space.',
  libraryUnavailable:
    'That photo couldn’t be opened from your library. Try another one; your note still saves.',
};

/** `draft` is the `draftPhotos` of useLogForm. */
export function PhotoField({ draft, dateKey }) {
  const { systemUi } = useServices();
  const [viewedIndex, setViewedIndex] = useState(null);

  function renderAddControls() {
    if (draft.isImporting) return <LoadingState label="Adding photos" />;
    if (draft.remainingCount === 0) {
      return (
        <AppText variant="small" tone="textMuted">
          A log holds {MAX_PHOTO_COUNT} photos. Open one to remove it.
        </AppText>
      );
    }
    return (
      <Row isWrapping>
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="muted"
          isCompact
          onPress={draft.openCamera}
        />
        <Button
          label="Choose photo"
          icon="images-outline"
          variant="muted"
          isCompact
          onPress={draft.pickPhotos}
        />
      </Row>
    );
  }

  return (
    <>
      {draft.photos.length > 0 && (
        <Row>
          {draft.photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              label={`Open photo ${index + 1}`}
              onPress={() => setViewedIndex(index)}
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} style={styles.image} />
            </Touchable>
          ))}
        </Row>
      )}
      {renderAddControls()}
      <ErrorText message={ERROR_MESSAGES[draft.errorCode]} />
      {draft.errorCode === 'cameraDenied' && (
        <Notice
          icon="camera-outline"
          title="Camera off in system settings"
          message="Allow the camera there to take photos. Your note still saves without one."
          action={{ label: 'Open system settings', onPress: systemUi.openAppSettings }}
          isAnnounced
        />
      )}
      {draft.isCameraOpen && (
        <CameraOverlay onAccept={draft.acceptCapture} onClose={draft.cancelCamera} />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={draft.photos}
          index={viewedIndex}
          dateKey={dateKey}
          onChangeIndex={setViewedIndex}
          onRemove={draft.removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: '32%' },
  image: { aspectRatio: 1 },
});
