import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../hooks/usePalette';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Shows a placeholder when the file is missing or cannot be decoded. */
export function PhotoImage({ photo, label, contentFit = 'cover', style }) {
  const styles = useStyles();
  const uri = usePhotoUri(photo);
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <>
          <Icon name="image-outline" size={26} tone="textMuted" />
          <AppText variant="caption" tone="textMuted" isCentered isScaleLimited>
            Photo not found
          </AppText>
        </>
      ) : (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          // The default policy writes a copy to the disk cache.
          cachePolicy="memory"
          contentFit={contentFit}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: palette.surfaceMuted,
    overflow: 'hidden',
  },
}));
