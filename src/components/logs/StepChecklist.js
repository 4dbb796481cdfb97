import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatCount } from '../../copy/phrases';
import { toggleItem } from '../../domain/lists';
import { getOmittedSteps, getVersionSteps } from '../../domain/steps';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function StepCheckbox({ title, isChecked, color, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={title}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.circle, isChecked && { backgroundColor: color, borderColor: color }]}>
        {isChecked && <Icon name="checkmark" size={18} tone="surface" />}
      </View>
      <AppText>{title}</AppText>
    </Touchable>
  );
}

function OmittedSteps({ steps }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = `${formatCount(steps.length, 'more step')} can wait`;
  return (
    <View>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.disclosure]}
      >
        <AppText variant="small" tone="textMuted">
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="textMuted" />
      </Touchable>
      {isExpanded &&
        steps.map((step) => (
          <View key={step.id} style={[styles.row, styles.omittedStep]}>
            <View style={styles.bullet} />
            <AppText tone="textMuted">{step.title}</AppText>
          </View>
        ))}
    </View>
  );
}

export function StepChecklist({ control, steps, version }) {
  const { field } = useController({ control, name: 'checkedStepIds' });
  const colors = usePalette()[version];
  const omittedSteps = getOmittedSteps(steps, version);
  return (
    <ListCard>
      {getVersionSteps(steps, version).map((step) => (
        <StepCheckbox
          key={step.id}
          title={step.title}
          color={colors.text}
          isChecked={field.value.includes(step.id)}
          onPress={() => field.onChange(toggleItem(field.value, step.id))}
        />
      ))}
      {omittedSteps.length > 0 && <OmittedSteps steps={omittedSteps} />}
    </ListCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.controlBorder,
  },
  disclosure: { justifyContent: 'space-between' },
  omittedStep: { paddingTop: 0 },
  bullet: {
    width: 6,
    height: 6,
    marginHorizontal: 11,
    borderRadius: radius.pill,
    backgroundColor: palette.controlBorder,
  },
}));
