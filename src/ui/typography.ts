import { useWindowDimensions, type TextStyle } from 'react-native';

import { fonts } from './tokens';

/** A phone applies the user's text size, and `maxScale` through a prop, by itself. */
export const fontStyle = (
  font: keyof typeof fonts,
  size: number,
  lineHeight: number,
  _maxScale?: number,
): TextStyle => ({ fontFamily: fonts[font], fontSize: size, lineHeight: size * lineHeight });

/** The user's text size, where 1 is the default. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
