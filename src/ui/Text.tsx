import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme, type ThemeColor } from './theme';
import { textVariants } from './tokens';
import { fontStyle } from './typography';

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  color?: ThemeColor;
  centered?: boolean;
  /** For text whose size follows a drawing. */
  size?: number;
  /** The most that the user's text size may enlarge it. Only for text in a fixed space. */
  maxScale?: number;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  size,
  maxScale,
  headingLevel,
  style,
  ...rest
}: Props) {
  const theme = useTheme();
  const type = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[
        fontStyle(type.font, size ?? type.size, type.lineHeight, maxScale),
        { color: theme[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
