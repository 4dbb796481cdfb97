import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getScaleWord } from '../../copy/labels';
import { MAX_SCALE_VALUE, MIN_SCALE_VALUE } from '../../domain/limits';
import { useServices } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/usePalette';
import { MIN_TARGET_SIZE, radius } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

const THUMB_SIZE = 28;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ScaleSlider({ control, scale, label }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { field } = useController({ control, name: scale });
  const word = getScaleWord(scale, field.value);
  const fraction = (field.value - MIN_SCALE_VALUE) / (MAX_SCALE_VALUE - MIN_SCALE_VALUE);

  function handleValueChange(value) {
    if (value === field.value) return;
    haptics.playTap();
    field.onChange(value);
  }

  function handleAdjustAction({ nativeEvent }) {
    const value = field.value + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (value >= MIN_SCALE_VALUE && value <= MAX_SCALE_VALUE) handleValueChange(value);
  }

  return (
    <View>
      <Row isSpread isWrapping aria-hidden>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="bodyStrong" tone="accentText">
          {word}
        </AppText>
      </Row>
      {/* This view is the accessible element: on iOS the slider's wrapper does not forward actions. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={word}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjustAction}
        style={styles.control}
      >
        <ProgressBar fraction={fraction} style={styles.track} />
        <View style={styles.thumbRange}>
          <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
        </View>
        {/* The native slider only handles touch; it cannot draw a gradient track. */}
        <Slider
          importantForAccessibility="no-hide-descendants"
          value={field.value}
          onValueChange={handleValueChange}
          minimumValue={MIN_SCALE_VALUE}
          maximumValue={MAX_SCALE_VALUE}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
      <Row isSpread aria-hidden>
        {[MIN_SCALE_VALUE, MAX_SCALE_VALUE].map((value) => (
          <AppText key={value} variant="caption" tone="textMuted" isScaleLimited>
            {getScaleWord(scale, value)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  control: { justifyContent: 'center', marginTop: -2, marginBottom: -6 },
  slider: { height: MIN_TARGET_SIZE },
  track: { position: 'absolute', left: 0, right: 0 },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: palette.surface,
    backgroundColor: palette.accentText,
    boxShadow: `0 1px 4px ${palette.scrim}`,
  },
}));
