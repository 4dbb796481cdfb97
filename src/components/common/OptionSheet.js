import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Selects one of `options`, each `{ value, label, detail }`, and then closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.detail ? `${option.label}, ${option.detail}` : option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              <Row isSpread isWrapping gap="xs" style={styles.labels}>
                <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</AppText>
                {Boolean(option.detail) && (
                  <AppText variant="small" tone="textMuted">
                    {option.detail}
                  </AppText>
                )}
              </Row>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={isSelected ? 'accentText' : 'controlBorder'}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
