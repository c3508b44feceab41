import { Path } from 'react-native-svg';

import type { Layer } from '@/catalogue/rig/drawing';
import { type Colors, paintOf } from '@/catalogue/rig/picture';

export function Layers({ layers, colors }: { layers: Layer[]; colors: Colors }) {
  return layers.map(({ ink, path, shift = 0 }, index) => (
    <Path key={index} d={path} transform={`translate(${shift} 0)`} {...paintOf(ink, colors)} />
  ));
}
