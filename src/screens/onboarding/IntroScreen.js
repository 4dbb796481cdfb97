import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Layout';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { IntroSlide } from '../../components/onboarding/IntroSlide';
import { VersionLegend } from '../../components/version/VersionBadge';
import { NON_MEDICAL_NOTICE } from '../../copy/labels';
import { useNativeViews } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';

const SLIDES = [
  {
    sceneName: 'sunrise',
    title: 'Care that fits\nthe day you have',
    message: 'Every routine has three sizes.\nAll of them count.',
    children: <VersionLegend />,
  },
  {
    sceneName: 'house',
    title: 'Yours,\nand only yours',
    message:
      'No account and no tracking. Everything stays on this phone, outside its cloud backup, unless you back up to your own Google Drive.',
  },
  { sceneName: 'flower', title: 'A companion,\nnot a clinic', message: NON_MEDICAL_NOTICE },
];

export function IntroScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Pager } = useNativeViews();
  const pagerRef = useRef(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function showNext() {
    if (slideIndex === SLIDES.length - 1) return navigation.navigate('ThemeChoice');
    pagerRef.current.setPage(slideIndex + 1);
    setSlideIndex(slideIndex + 1);
  }

  return (
    <ScreenBackground>
      <Row isSpread isWrapping gap="none" style={styles.header}>
        <AppText variant="heading" tone="accentText">
          Enoughly
        </AppText>
        <Button
          label="Restore a backup"
          variant="link"
          onPress={() => navigation.navigate('Backup')}
        />
      </Row>
      <Pager
        ref={pagerRef}
        style={styles.pager}
        onPageSelected={(event) => setSlideIndex(event.nativeEvent.position)}
      >
        {SLIDES.map((slide, index) => (
          <View
            key={slide.sceneName}
            collapsable={false}
            aria-hidden={index !== slideIndex}
            style={styles.page}
          >
            <IntroSlide {...slide} />
          </View>
        ))}
      </Pager>
      <Column gap="lg" style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Row isCentered accessible aria-label={`Slide ${slideIndex + 1} of ${SLIDES.length}`}>
          {SLIDES.map((slide, index) => (
            <View
              key={slide.sceneName}
              style={[styles.dot, index === slideIndex && styles.currentDot]}
            />
          ))}
        </Row>
        <Button label="Next" onPress={showNext} />
      </Column>
    </ScreenBackground>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.controlBorder },
  currentDot: { width: 22, backgroundColor: palette.accentText },
}));
