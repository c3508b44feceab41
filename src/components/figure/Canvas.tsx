import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { viewBoxOf } from '@/catalogue/rig/picture';
import type { Box } from '@/catalogue/rig/stage';

interface Props {
  box: Box;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fits `box` into its own size, centred. Screen readers skip it: the steps say the same. */
export function Canvas({ box, style, children }: Props) {
  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(box)} style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
