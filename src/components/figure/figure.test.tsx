import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';

import { FIGURES } from '@/catalogue/figures';
import { createFilm, keyStrip, stillPicture } from '@/catalogue/rig/picture';

import { AnimatedFigure } from './AnimatedFigure';
import { StillFigure } from './StillFigure';

const SQUATS = 'b-strength-02';
const colors = { color: '#2A1245', sceneryColor: '#BFAFD6', backgroundColor: '#FFFFFF' };

// Under Jest, Reanimated puts animated values on a prop that Path does not pass to its host view.
const pathRenders = jest.spyOn(Path.prototype, 'render');
const movingPaths = () =>
  [...new Set(pathRenders.mock.contexts)].flatMap(
    ({ props }) => props.jestAnimatedProps?.value?.d ?? [],
  );
const drawnPaths = () =>
  screen.container.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
const pathsOf = (layers) => layers.map(({ path }) => path);
const play = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  pathRenders.mockClear();
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
});
afterEach(() => jest.useRealTimers());

test('a figure plays without rendering again', async () => {
  const onRender = jest.fn();
  await render(
    <Profiler id="figure" onRender={onRender}>
      <AnimatedFigure exerciseId={SQUATS} {...colors} />
    </Profiler>,
  );
  const film = createFilm(FIGURES.get(SQUATS));
  const opening = movingPaths();
  expect(drawnPaths()).toEqual(pathsOf([...film.layersAt(0), ...film.inFront]));

  onRender.mockClear();
  await play(1000);
  expect(movingPaths()).not.toEqual(opening);
  expect(onRender).not.toHaveBeenCalled();
});

test('a paused figure keeps its pose, asks for no frames, and carries on', async () => {
  await render(<AnimatedFigure exerciseId={SQUATS} {...colors} />);
  const opening = movingPaths();
  await play(1000);
  await screen.rerender(<AnimatedFigure exerciseId={SQUATS} {...colors} paused />);
  await play(100);
  const held = movingPaths();
  expect(held).not.toEqual(opening);

  const frames = jest.spyOn(globalThis, 'requestAnimationFrame');
  await play(1000);
  expect(frames).not.toHaveBeenCalled();
  expect(movingPaths()).toEqual(held);

  await screen.rerender(<AnimatedFigure exerciseId={SQUATS} {...colors} />);
  await play(100);
  expect(movingPaths()).not.toEqual(held);
  expect(movingPaths()).not.toEqual(opening);
  frames.mockRestore();
});

test('under Reduce Motion the key poses stand still', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await render(<AnimatedFigure exerciseId={SQUATS} {...colors} />);
  await play(1000);
  expect(drawnPaths()).toEqual(pathsOf(keyStrip(FIGURES.get(SQUATS)).layers));
});

test('a still shows the telling pose, and is hidden from screen readers', async () => {
  await render(<StillFigure exerciseId={SQUATS} size={56} {...colors} />);
  expect(drawnPaths()).toEqual(pathsOf(stillPicture(FIGURES.get(SQUATS)).layers));
  expect(screen.root).not.toBeVisible();
});

test('an exercise with no figure draws nothing', async () => {
  await render(
    <>
      <AnimatedFigure exerciseId="custom" {...colors} />
      <StillFigure exerciseId="custom" size={56} {...colors} />
    </>,
  );
  expect(drawnPaths()).toEqual([]);
});
