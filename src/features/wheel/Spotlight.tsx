import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { segmentAngle } from '@/domain/spin';
import { centredViewBox } from '@/ui/polar';
import { palette } from '@/ui/tokens';

import { wedgePath, wheelGeometry } from './geometry';

interface Props {
  position: number;
  slotCount: number;
  diameter: number;
}

/** Lights the winning segment and dims the rest. */
export function Spotlight({ position, slotCount, diameter }: Props) {
  const { faceRadius } = wheelGeometry(diameter, slotCount);
  const from = segmentAngle(position - 0.5, slotCount);
  const to = segmentAngle(position + 0.5, slotCount);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={diameter} height={diameter} viewBox={centredViewBox(diameter)}>
        <Path d={wedgePath(to, from + 360, faceRadius)} fill={palette.night} opacity={0.62} />
        <Path
          d={wedgePath(from, to, faceRadius)}
          fill="none"
          stroke={palette.bulb}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
