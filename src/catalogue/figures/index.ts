import type { Figure } from '../rig/pose';
import { STRENGTH } from './strength';

export const FIGURES: ReadonlyMap<string, Figure> = new Map(Object.entries({ ...STRENGTH }));

export const hasFigure = (exerciseId: string) => FIGURES.has(exerciseId);
