import { memo, useMemo } from 'react';

import { FIGURES } from '@/catalogue/figures';
import { type Colors, stillPicture } from '@/catalogue/rig/picture';

import { Canvas } from './Canvas';
import { Layers } from './Layers';

interface Props extends Colors {
  exerciseId: string;
  size: number;
}

/** An exercise's most telling pose, in a square. Nothing, if it has no figure. */
export const StillFigure = memo(function StillFigure({ exerciseId, size, ...colors }: Props) {
  const figure = FIGURES.get(exerciseId);
  const picture = useMemo(() => figure && stillPicture(figure), [figure]);
  if (!picture) return null;
  return (
    <Canvas box={picture.box} style={{ width: size, height: size }}>
      <Layers layers={picture.layers} colors={colors} />
    </Canvas>
  );
});
