import { View } from 'react-native';
import { formatCount } from '../../copy/phrases';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import { radius } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Keypad } from './Keypad';

export function PasscodeEntry({
  title,
  message,
  announcement = message,
  value,
  dotCount,
  isDisabled,
  extraKey,
  onChange,
}) {
  const styles = useStyles();
  useAnnouncement(announcement);
  return (
    <Column gap={useIsShortWindow() ? 'lg' : 'section'} isCentered>
      <Column gap="sm" isCentered>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      <Row gap="lg" accessible aria-label={`${formatCount(value.length, 'digit')} entered`}>
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </Row>
      <Keypad
        isDisabled={isDisabled}
        extraKey={extraKey}
        onDigit={(digit) => onChange(value + digit)}
        onDelete={() => onChange(value.slice(0, -1))}
      />
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  dot: {
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.controlBorder,
  },
  filledDot: { borderColor: palette.accentText, backgroundColor: palette.accentText },
}));
