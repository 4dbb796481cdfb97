import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { THEME_LABELS } from '../../copy/labels';
import { THEMES } from '../../domain/enums';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { usePalette } from '../../hooks/usePalette';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { palettes } from '../../styles/palettes';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

function ThemePreview({ palette, height, isSelected }) {
  const cardStyle = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <LinearGradient
      colors={palette.backgroundGradient}
      style={[styles.preview, { height, padding: height / 11, borderColor: palette.border }]}
    >
      <View
        style={[styles.block, styles.card, cardStyle, { backgroundColor: palette.light.tint }]}
      />
      <View style={[styles.block, styles.card, cardStyle]} />
      <View style={[styles.block, { backgroundColor: palette.accentGradient[1] }]}>
        {isSelected && <Icon name="checkmark" size={height / 7} color={palette.onAccent} />}
      </View>
    </LinearGradient>
  );
}

export function ThemePicker({ isLarge = false }) {
  const { updateSettings } = useActions();
  const { showSaveError } = useFeedback();
  const { accentText } = usePalette();
  const currentTheme = useAppStore((state) => state.settings.theme);
  const hasTwoColumns = useIsLargeText() || isLarge;

  return (
    <Row
      role="radiogroup"
      aria-label="Theme"
      gap={hasTwoColumns ? 'sm' : 'none'}
      isWrapping
      style={styles.grid}
    >
      {THEMES.map((theme) => {
        const isSelected = theme === currentTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            label={THEME_LABELS[theme]}
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme }).catch(showSaveError)}
            style={[styles.option, { flexBasis: hasTwoColumns ? '45%' : '20%' }]}
          >
            <View style={[styles.ring, isSelected && { borderColor: accentText }]}>
              <ThemePreview
                palette={palettes[theme]}
                height={isLarge ? 140 : 100}
                isSelected={isSelected}
              />
            </View>
            <AppText variant={isLarge ? 'smallStrong' : 'captionStrong'} isCentered>
              {THEME_LABELS[theme]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', marginHorizontal: -spacing.xs },
  option: { flexGrow: 1, gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card, borderColor: 'transparent' },
  preview: { gap: 6, borderWidth: 1, borderRadius: radius.button },
  block: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: spacing.sm },
  card: { flex: 1.3, borderWidth: 1 },
});
