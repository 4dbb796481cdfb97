import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { durationMs, radius, roundTargetStyle } from '../../styles/spacing';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { VersionIcon } from '../version/VersionIcon';

export function QuickLogButton({ label, version, isLogged, onPress }) {
  const styles = useStyles();
  const palette = usePalette();
  const [wasLoggedAtMount] = useState(isLogged);
  const isIgnoringTaps = useDoubleTapGuard(isLogged);
  const fillColor = palette[version].text;
  const isRest = version === 'skipped';
  const idleIconColor = isRest ? fillColor : palette.textMuted;
  const iconColor = isLogged ? palette.surface : idleIconColor;

  function handlePress() {
    if (!isIgnoringTaps) onPress();
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      style={[styles.button, !isLogged && styles.outline]}
    >
      {isLogged && (
        <Animated.View
          entering={wasLoggedAtMount ? undefined : ZoomIn.duration(durationMs.medium)}
          style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: fillColor }]}
        />
      )}
      {isRest ? (
        <VersionIcon version={version} size={22} color={iconColor} />
      ) : (
        <Icon name="checkmark" color={iconColor} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: roundTargetStyle,
  outline: { borderWidth: 1.5, borderColor: palette.controlBorder },
  fill: { borderRadius: radius.pill },
}));
