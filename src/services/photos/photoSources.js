import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoSources = {
  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },

  /** The system picker needs no permission. `selectionLimit` must be positive: 0 is unlimited. */
  async pickImageUris(selectionLimit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return result.canceled ? [] : result.assets.map((asset) => asset.uri);
  },
};
