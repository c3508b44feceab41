import type { Category } from './category';
import type { LocalDate } from './dates';
import { dateOf, type Moment } from './zones';

export const MIN_EXERCISES_TO_SPIN = 2;

export interface Slot {
  position: number;
  /** Null once the exercise has been deleted. */
  exerciseId: string | null;
  exerciseName: string;
  category: Category;
  completed: boolean;
  /** False while the exercise is hidden, deleted or filtered out. */
  isAvailable: boolean;
}

export interface Session extends Moment {
  id: string;
}

export interface Wheel {
  slots: Slot[];
  /** The round, counted from 1. */
  cycle: number;
  session: Session | null;
  wheelSize: number;
  /** Exercises that are not hidden. */
  activeCount: number;
  /** Active exercises that the filters let through. */
  matchingCount: number;
}

export type SlotState = 'open' | 'done' | 'unavailable';

export function slotState(slot: Slot): SlotState {
  if (!slot.isAvailable) return 'unavailable';
  return slot.completed ? 'done' : 'open';
}

export const openSlots = (slots: readonly Slot[]): Slot[] =>
  slots.filter((slot) => slotState(slot) === 'open');

export function progressOf(slots: readonly Slot[]): { done: number; total: number } {
  const available = slots.filter((slot) => slot.isAvailable);
  return { done: available.filter((slot) => slot.completed).length, total: available.length };
}

export function spinBlocker(wheel: Wheel): 'tooFewActive' | 'tooFewMatching' | null {
  if (wheel.activeCount < MIN_EXERCISES_TO_SPIN) return 'tooFewActive';
  return wheel.matchingCount < MIN_EXERCISES_TO_SPIN ? 'tooFewMatching' : null;
}

export const isSessionOver = (session: Session, today: LocalDate): boolean =>
  today > dateOf(session);

/** What the slots need so that the wheel is full and can be landed on. */
export function slotUpkeep(wheel: Wheel): 'nextRound' | 'refill' | 'topUp' | null {
  if (spinBlocker(wheel)) return null;
  const { slots } = wheel;
  if (openSlots(slots).length === 0) {
    return slots.some((slot) => slot.completed) ? 'nextRound' : 'refill';
  }
  return slots.length < Math.min(wheel.wheelSize, wheel.matchingCount) ? 'topUp' : null;
}
