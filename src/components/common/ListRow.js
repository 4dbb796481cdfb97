import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** With `onPress` the whole row is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  icon,
  leading,
  title,
  titleTone,
  subtitle,
  label = subtitle ? `${title}, ${subtitle}` : title,
  trailing,
  onPress,
  style,
}) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (leading ?? <IconBadge icon={icon} />)}
      <Column isFlexible>
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" tone="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="textMuted" />)}
    </>
  );

  if (!onPress) return <Row style={[styles.row, style]}>{content}</Row>;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
