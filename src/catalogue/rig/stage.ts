import { CHAIR } from './body';
import { type Camera, CAMERAS } from './camera';
import { ballsOf, type Layer } from './drawing';
import { chain, type Disc, sheet } from './outline';
import type { Figure } from './pose';
import type { Skeleton } from './skeleton';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The room around a figure, and the box that frames both. */
export interface Stage {
  box: Box;
  behind: Layer[];
  inFront: Layer[];
}

const LINE = 2;
const MARGIN = 3;
const FLOOR_OVERHANG = 9;
const MAT_OVERHANG = 15;
const SHORTEST_FLOOR = 96;

const dot = (x: number, y: number, radius = LINE): Disc => ({ x, y, radius });

function boxAround(discs: Disc[], margin = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, radius } of discs) {
    left = Math.min(left, x - radius - margin);
    top = Math.min(top, y - radius - margin);
    right = Math.max(right, x + radius + margin);
    bottom = Math.max(bottom, y + radius + margin);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function chairLines({ chair }: Figure): Disc[][] {
  if (!chair) return [];
  const { seatHeight, depth, backHeight, radius } = CHAIR;
  const at = (back: number, height: number) =>
    dot(chair.front - chair.facing * back, radius - height, radius);
  return [
    [at(radius, radius), at(radius, seatHeight), at(depth, seatHeight)],
    [at(depth + 3, radius), at(depth, seatHeight), at(depth + 4, backHeight)],
    [at(radius, 18), at(depth + 1.5, 18)],
  ];
}

/** Seen from above, the floor is a mat under everything that the figure reaches. */
function matStage(skeletons: Skeleton[], body: Disc[], { project }: Camera): Stage {
  const low = skeletons.flatMap(ballsOf).filter(({ centre, radius }) => centre[1] < radius + 2);
  const area = boxAround(low.map(({ centre }) => dot(centre[0], centre[2], MAT_OVERHANG)));
  const edge = (x: number) =>
    [project([x, 0, area.y], 5), project([x, 0, area.y + area.height], 5)] as const;
  const edges = [edge(area.x), edge(area.x + area.width)];
  return {
    box: boxAround([...body, ...edges.flat()], MARGIN),
    behind: [{ ink: 'mat', path: sheet(edges) }],
    inFront: [],
  };
}

/** Sets the scene for the given moments of a figure. */
export function buildStage(figure: Figure, skeletons: Skeleton[]): Stage {
  const camera = CAMERAS[figure.view];
  const body = skeletons
    .flatMap(ballsOf)
    .map(({ centre, radius }) => camera.project(centre, radius));
  if (camera.looksDown) return matStage(skeletons, body, camera);

  const chair = chairLines(figure);
  const used = boxAround([...body, ...chair.flat()]);
  const overhang = Math.max(FLOOR_OVERHANG, (SHORTEST_FLOOR - used.width) / 2);
  const floorEnd = figure.wall === undefined ? used.x + used.width + overhang : figure.wall + LINE;
  const room = [dot(used.x - overhang, LINE), dot(floorEnd, LINE)] as const;
  const wall = figure.wall === undefined ? [] : [room[1], dot(floorEnd, used.y - LINE)];
  return {
    box: boxAround([...body, ...chair.flat(), ...room, ...wall], MARGIN),
    behind: [],
    // Drawn last, so that the edge around a planted limb does not notch it.
    inFront: [{ ink: 'scenery', path: [room, wall, ...chair].map(chain).join('') }],
  };
}
