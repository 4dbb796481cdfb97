import { View } from 'react-native';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import { radius } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** `extraKey` is the optional bottom-left key: `{ icon, label, onPress }`. */
export function Keypad({ isDisabled, extraKey, onDigit, onDelete }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const keyStyle = [styles.key, isShortWindow && styles.smallKey];

  function renderDigit(digit) {
    return (
      <Touchable
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="title">{digit}</AppText>
      </Touchable>
    );
  }

  function renderIconKey({ icon, ...touchableProps }) {
    return (
      <Touchable style={keyStyle} {...touchableProps}>
        <Icon name={icon} size={30} />
      </Touchable>
    );
  }

  return (
    <Column gap={isShortWindow ? 'sm' : 'lg'}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap="xxl">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xxl">
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigit('0')}
        {renderIconKey({
          icon: 'backspace-outline',
          label: 'Delete digit',
          isDisabled,
          onPress: onDelete,
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center' },
  smallKey: { width: 56, height: 56 },
  digitKey: {
    borderRadius: radius.pill,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.colorScheme === 'dark' ? palette.surfaceMuted : palette.surface,
    boxShadow: palette.cardShadow,
  },
}));
