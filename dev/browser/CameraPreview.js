import { useEffect, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { createSampleImageUri } from '../sampleData/images';

/** Stands in for expo-camera's CameraView. */
export function CameraPreview({ ref, facing, onCameraReady, style }) {
  const uri = createSampleImageUri(facing === 'front' ? 0 : 1);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri }) }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return <Image source={{ uri }} style={style} />;
}
