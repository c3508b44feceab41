import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { viewBoxOf } from '@/catalogue/rig/picture';
import type { Box } from '@/catalogue/rig/stage';

interface Props {
  box: Box;
  round?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The square around the circle that passes through a box's corners. */
function encircle({ x, y, width, height }: Box): Box {
  const side = Math.hypot(width, height);
  return { x: x - (side - width) / 2, y: y - (side - height) / 2, width: side, height: side };
}

/** Fits `box` into its own size, centred. Screen readers skip it: the steps say the same. */
export function Canvas({ box, round, style, children }: Props) {
  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBoxOf(round ? encircle(box) : box)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
