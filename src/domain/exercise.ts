import type { Category } from './category';

export const MAX_NAME_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MIN_SUGGESTED_MINUTES = 1;
export const MAX_SUGGESTED_MINUTES = 60;

export interface ExerciseTags {
  isQuiet: boolean;
  isStanding: boolean;
  isEasyOnKnees: boolean;
  /** One side for the first half of the time, then the other. */
  isOneSided: boolean;
}

/** What the catalogue, or the form, says about an exercise. */
export interface ExerciseDetails extends ExerciseTags {
  name: string;
  category: Category;
  description: string;
  suggestedMinutes: number;
}

export interface Exercise extends ExerciseDetails {
  id: string;
  isBuiltIn: boolean;
  isHidden: boolean;
  createdAt: string;
  updatedAt: string;
}

/** What a list needs to know. */
export type ExerciseSummary = Omit<
  Exercise,
  'description' | 'isOneSided' | 'createdAt' | 'updatedAt'
>;
