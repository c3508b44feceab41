import { memo, useEffect, useMemo, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { FIGURES } from '@/catalogue/figures';
import { type Colors, createFilm, keyStrip, paintOf } from '@/catalogue/rig/picture';
import type { Figure } from '@/catalogue/rig/pose';
import { useReducedMotion } from '@/ui/useReducedMotion';

import { Canvas } from './Canvas';
import { Layers } from './Layers';

interface Props extends Colors {
  exerciseId: string;
  paused?: boolean;
  /** Shows the other side, for the second half of a one-sided exercise. */
  mirrored?: boolean;
  /** Fits the largest circle inside the parent, with no padding needed, instead of its box. */
  round?: boolean;
}

interface PartProps {
  figure: Figure;
  colors: Colors;
  round: boolean;
  style: StyleProp<ViewStyle>;
}

/** After a stall or a spell in the background, the figure carries on from where it was. */
const LONGEST_FRAME_MS = 100;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function MovingPath({
  paths,
  index,
  ...paint
}: PathProps & { paths: SharedValue<string[]>; index: number }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[index] }));
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}

function Loop({ figure, colors, paused, ...frame }: PartProps & { paused: boolean }) {
  const film = useMemo(() => createFilm(figure), [figure]);
  const opening = useMemo(() => film.layersAt(0), [film]);
  const paths = useSharedValue(opening.map(({ path }) => path));
  const playedMs = useRef(0);

  useEffect(() => {
    if (paused) return;
    let previous: number | undefined;
    let request = requestAnimationFrame(function draw(now) {
      playedMs.current += Math.min(now - (previous ?? now), LONGEST_FRAME_MS);
      previous = now;
      paths.set(film.layersAt(playedMs.current / 1000).map(({ path }) => path));
      request = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(request);
  }, [film, paths, paused]);

  return (
    <Canvas box={film.box} {...frame}>
      <Layers layers={film.behind} colors={colors} />
      {opening.map(({ ink }, index) => (
        <MovingPath key={index} paths={paths} index={index} {...paintOf(ink, colors)} />
      ))}
      <Layers layers={film.inFront} colors={colors} />
    </Canvas>
  );
}

function KeyPoses({ figure, colors, ...frame }: PartProps) {
  const { box, layers } = useMemo(() => keyStrip(figure), [figure]);
  return (
    <Canvas box={box} {...frame}>
      <Layers layers={layers} colors={colors} />
    </Canvas>
  );
}

/** An exercise's figure, filling its parent. Nothing, if it has no figure. */
export const AnimatedFigure = memo(function AnimatedFigure({
  exerciseId,
  paused = false,
  mirrored = false,
  round = false,
  ...colors
}: Props) {
  const isMotionReduced = useReducedMotion();
  const figure = FIGURES.get(exerciseId);
  if (!figure) return null;
  const part = {
    figure,
    colors,
    round,
    style: [StyleSheet.absoluteFill, mirrored && styles.mirrored],
  };
  return isMotionReduced ? (
    <KeyPoses {...part} />
  ) : (
    <Loop key={exerciseId} paused={paused} {...part} />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
