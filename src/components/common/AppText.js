import { Text } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { textStyles } from '../../styles/textStyles';

const LIMITED_FONT_SCALE = 1.35;

const HEADING_VARIANTS = ['display', 'title', 'heading'];

/**
 * `tone` names a palette color, and `color` overrides it. `isScaleLimited` is for text in a
 * fixed-size control; headings are limited too, as in the system type scales.
 */
export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  isCentered = false,
  isScaleLimited = HEADING_VARIANTS.includes(variant),
  style,
  ...textProps
}) {
  const palette = usePalette();
  const scaleProps = isScaleLimited && {
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
    testID: `max-font-scale-${LIMITED_FONT_SCALE}`,
  };
  return (
    <Text
      style={[
        textStyles[variant],
        { color: color ?? palette[tone], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...scaleProps}
      {...textProps}
    />
  );
}
