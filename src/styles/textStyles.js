import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

export const fontAssets = { Figtree_400Regular, Figtree_600SemiBold, Fraunces_600SemiBold };

const HEADING = 'Fraunces_600SemiBold';
const REGULAR = 'Figtree_400Regular';
const STRONG = 'Figtree_600SemiBold';

export const textStyles = {
  display: { fontFamily: HEADING, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: HEADING, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING, fontSize: 22, lineHeight: 28 },
  large: { fontFamily: REGULAR, fontSize: 18, lineHeight: 24 },
  largeStrong: { fontFamily: STRONG, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: STRONG, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: STRONG, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: STRONG, fontSize: 12, lineHeight: 16 },
};
