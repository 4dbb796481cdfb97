import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';
import { BrandScene } from '../artwork/BrandScene';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function OnboardingHeading({ title, message }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="sm" isCentered>
      <AppText variant={isShortWindow ? 'title' : 'display'} role="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="textMuted" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

export function IntroSlide({ sceneName, title, message, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const size = Math.min(width * 0.72, height * (isShortWindow ? 0.25 : 0.33));
  const archStyle = {
    width: size,
    height: size,
    marginVertical: isShortWindow ? 0 : spacing.xl,
    borderRadius: size / 7,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
  };

  return (
    <ScrollView contentContainerStyle={styles.slide} showsVerticalScrollIndicator={false}>
      <View style={[styles.arch, archStyle]} aria-hidden>
        <BrandScene name={sceneName} />
      </View>
      <OnboardingHeading title={title} message={message} />
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  slide: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  arch: {
    borderWidth: palette.outlineWidth || 6,
    borderColor: palette.frame,
    boxShadow: palette.cardShadow,
    overflow: 'hidden',
  },
}));
