import type { Disc } from './outline';
import type { View } from './pose';
import { cross, dot, FORWARD, RIGHT, rotate, UP, type Vector } from './vector';

export interface Camera {
  project: (point: Vector, radius: number) => Disc;
  /** Larger is nearer. */
  depthOf(point: Vector): number;
  /** Whether the figure's left limbs are behind its trunk. */
  hasFarSide: boolean;
  looksDown: boolean;
}

function createCamera(around: number, down: number, hasFarSide: boolean): Camera {
  const across = rotate(FORWARD, UP, around);
  const back = rotate(rotate(RIGHT, UP, around), across, -down);
  const up = cross(back, across);
  return {
    project: (point, radius) => ({ x: dot(point, across), y: -dot(point, up), radius }),
    depthOf: (point) => dot(point, back),
    hasFarSide,
    looksDown: down > 0,
  };
}

export const CAMERAS: Record<View, Camera> = {
  side: createCamera(0, 0, true),
  front: createCamera(90, 0, false),
  sideLying: createCamera(0, 0, false),
  corner: createCamera(52, 16, false),
  above: createCamera(22, 24, true),
  behind: createCamera(-42, 24, true),
};
