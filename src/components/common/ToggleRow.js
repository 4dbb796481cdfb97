import { Switch } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { switchThumbColor } from '../../styles/palettes';
import { ListRow } from './ListRow';

export function ToggleRow({ value, onChange, ...rowProps }) {
  const palette = usePalette();
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: palette.controlBorder, true: palette.accentGradient[1] }}
      ios_backgroundColor={palette.controlBorder}
      thumbColor={switchThumbColor}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}
