import { createContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldErrorViewsContext, useErrorScrolling } from '../../hooks/useErrorScrolling';
import { createStylesHook } from '../../hooks/usePalette';
import { spacing } from '../../styles/spacing';
import { ErrorText } from './ErrorText';
import { ScreenBackground } from './ScreenBackground';

// A taller footer would leave too little room for content, so it scrolls with it.
const MAX_FIXED_FOOTER_RATIO = 0.26;

/** The screen's scroll view, which a sortable list scrolls during a drag. */
export const ScrollRefContext = createContext(null);

/**
 * A scrolling screen with a fixed header and a footer that stays above the keyboard. A change of
 * `submitCount` scrolls to the first field error.
 */
export function Screen({
  header,
  footer,
  footerError,
  floatingAction,
  submitCount,
  isCentered,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useAnimatedRef();
  const { contentRef, errorViews } = useErrorScrolling(scrollRef, submitCount);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterFixed = Boolean(footer) && footerHeight <= windowHeight * MAX_FIXED_FOOTER_RATIO;

  // The error is not measured, so that it cannot move a fixed footer out of view.
  const footerView = footer && (
    <>
      {footerError && (
        <View style={styles.footerError}>
          <ErrorText message={footerError} />
        </View>
      )}
      <View
        style={styles.footer}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </>
  );

  return (
    <ScreenBackground>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={spacing.section + (isFooterFixed ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.scrollContent,
          !isFooterFixed && { paddingBottom: insets.bottom + spacing.xxl },
        ]}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            styles.content,
            isCentered && styles.centered,
            floatingAction && styles.aboveFloatingAction,
          ]}
        >
          <ScrollRefContext value={scrollRef}>
            <FieldErrorViewsContext value={errorViews}>{children}</FieldErrorViewsContext>
          </ScrollRefContext>
        </View>
        {!isFooterFixed && footerView}
      </KeyboardAwareScrollView>
      {isFooterFixed && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.fixedFooter, { paddingBottom: insets.bottom }]}
        >
          {footerView}
        </KeyboardStickyView>
      )}
      {floatingAction}
    </ScreenBackground>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
  aboveFloatingAction: { paddingBottom: 2 * spacing.page },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footerError: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  fixedFooter: {
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.backgroundGradient[1],
  },
}));
