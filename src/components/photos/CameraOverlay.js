import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useNativeViews } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { createStylesHook } from '../../hooks/usePalette';
import { selectIsLocked } from '../../store/selectors';
import { MIN_TARGET_SIZE, radius } from '../../styles/spacing';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { OverlayScreen } from '../common/OverlayScreen';
import { RoundAccentButton } from '../common/RoundAccentButton';

const CAMERA_ERROR = 'The camera isn’t responding. Try again, or choose a photo from your library.';
const SHUTTER_SIZE = 72;

export function CameraOverlay({ onAccept, onClose }) {
  const styles = useStyles();
  const { CameraView } = useNativeViews();
  const isLocked = useAppStore(selectIsLocked);
  const cameraRef = useRef(null);
  const [runTask] = useExclusiveTask();
  const [facing, setFacing] = useState('front');
  const [isReady, setIsReady] = useState(false);
  const [hasError, setHasError] = useState(false);
  const [capturedUri, setCapturedUri] = useState(null);

  async function capturePhoto() {
    const picture = await cameraRef.current.takePictureAsync().catch(() => null);
    setHasError(!picture);
    setCapturedUri(picture?.uri ?? null);
  }

  const captureControls = (
    <Row gap="page" isCentered style={styles.controls}>
      <View style={styles.spacer} />
      <RoundAccentButton
        icon="camera"
        label="Capture photo"
        size={SHUTTER_SIZE}
        isDisabled={!isReady}
        onPress={() => runTask(capturePhoto)}
      />
      <IconButton
        icon="camera-reverse-outline"
        label="Flip camera"
        onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
      />
    </Row>
  );

  const reviewControls = (
    <Row style={styles.controls}>
      <Button
        label="Retake"
        variant="secondary"
        onPress={() => setCapturedUri(null)}
        style={styles.choice}
      />
      <Button label="Use photo" onPress={() => onAccept(capturedUri)} style={styles.choice} />
    </Row>
  );

  return (
    <OverlayScreen title="Take a photo" onClose={onClose}>
      <View style={styles.viewfinder}>
        {!isLocked && (
          <CameraView
            ref={cameraRef}
            facing={facing}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasError(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {capturedUri && (
          <Image source={{ uri: capturedUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <ErrorText message={hasError && CAMERA_ERROR} />
      {capturedUri ? reviewControls : captureControls}
    </OverlayScreen>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewfinder: {
    flex: 1,
    borderRadius: radius.large,
    backgroundColor: palette.scrim,
    overflow: 'hidden',
  },
  controls: { minHeight: SHUTTER_SIZE },
  spacer: { width: MIN_TARGET_SIZE },
  choice: { flex: 1 },
}));
