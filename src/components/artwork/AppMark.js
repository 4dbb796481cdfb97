import { createStylesHook } from '../../hooks/usePalette';
import { radius } from '../../styles/spacing';
import { Column } from '../common/Layout';
import { BrandScene } from './BrandScene';

export function AppMark() {
  return (
    <Column style={useStyles().mark} aria-hidden>
      <BrandScene name="sunrise" />
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  mark: {
    width: 76,
    height: 76,
    borderRadius: radius.card,
    boxShadow: palette.raisedShadow,
    overflow: 'hidden',
  },
}));
