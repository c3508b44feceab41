import type { Beat, Figure } from './pose';
import { poseSkeleton, settlePose, type Skeleton } from './skeleton';

/** A figure's loop, ready to be sampled. */
export interface Motion {
  seconds: number;
  at(seconds: number): Skeleton;
  /** When the loop reaches a beat, or a fraction of the way from it to the next. */
  timeOf(beat: number): number;
}

const BREATH_SECONDS = 3;
const SHORTEST_BREATH = 2;
/** The speed, against its average, at which a move passes through a flowing pose. */
const FLOW_SPEED = 1.25;

function ease(time: number, startSpeed: number, endSpeed: number) {
  const rest = 1 - time;
  return time * time * (3 - 2 * time) + time * rest * (startSpeed * rest - endSpeed * time);
}

function breathAt(elapsed: number, pause: number) {
  if (pause < SHORTEST_BREATH) return 0;
  const breaths = Math.round(pause / BREATH_SECONDS);
  return Math.sin((Math.PI * breaths * elapsed) / pause) ** 2;
}

function speedAt(beat: Beat, other: Beat) {
  if (!beat.flows) return 0;
  return other.flows ? 1 : FLOW_SPEED;
}

export function createMotion(figure: Figure): Motion {
  const beats = figure.beats.map((beat) => ({ ...beat, pose: settlePose(beat.pose) }));
  let seconds = 0;
  const moves = beats.map((from, index) => {
    const to = beats[(index + 1) % beats.length] ?? from;
    const arrives = seconds;
    const leaves = arrives + (from.pause ?? 0);
    seconds = leaves + to.seconds;
    return { from, to, arrives, leaves, ends: seconds };
  });

  return {
    seconds,
    at(elapsed) {
      const now = elapsed % seconds;
      const move = moves.find(({ ends }) => now < ends);
      if (!move) throw new RangeError(`A figure has no pose at ${elapsed} s`);
      const { from, to, arrives, leaves } = move;
      if (now <= leaves) {
        const breath = breathAt(now - arrives, leaves - arrives);
        return poseSkeleton({ from: from.pose, to: from.pose, time: 0, share: 0, hop: 0, breath });
      }
      const time = (now - leaves) / to.seconds;
      const share = ease(time, speedAt(from, to), speedAt(to, from));
      const hop = to.hop ?? 0;
      return poseSkeleton({ from: from.pose, to: to.pose, time, share, hop, breath: 0 });
    },
    timeOf(beat) {
      const move = moves[Math.floor(beat)];
      if (!move) throw new RangeError(`A figure has no beat ${beat}`);
      return move.leaves + (beat % 1) * move.to.seconds;
    },
  };
}
