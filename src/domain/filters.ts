import type { Category } from './category';
import type { ExerciseDetails } from './exercise';

export interface Filters {
  onlyQuiet: boolean;
  onlyStanding: boolean;
  onlyEasyOnKnees: boolean;
  maxMinutes: number | null;
  /** Empty lets every category through. */
  onlyCategories: Category[];
}

export type FilterName = keyof Filters;

export type Filterable = Omit<ExerciseDetails, 'name' | 'description' | 'isOneSided'>;

export const NO_FILTERS: Filters = {
  onlyQuiet: false,
  onlyStanding: false,
  onlyEasyOnKnees: false,
  maxMinutes: null,
  onlyCategories: [],
};

const RULES: Record<FilterName, (filters: Filters, exercise: Filterable) => boolean> = {
  onlyQuiet: (filters, exercise) => !filters.onlyQuiet || exercise.isQuiet,
  onlyStanding: (filters, exercise) => !filters.onlyStanding || exercise.isStanding,
  onlyEasyOnKnees: (filters, exercise) => !filters.onlyEasyOnKnees || exercise.isEasyOnKnees,
  maxMinutes: ({ maxMinutes }, exercise) =>
    maxMinutes === null || exercise.suggestedMinutes <= maxMinutes,
  onlyCategories: ({ onlyCategories }, exercise) =>
    onlyCategories.length === 0 || onlyCategories.includes(exercise.category),
};

const FILTER_NAMES = Object.keys(RULES) as FilterName[];

/** The filters that keep `exercise` off the wheel. */
export const failedFilters = (filters: Filters, exercise: Filterable): FilterName[] =>
  FILTER_NAMES.filter((name) => !RULES[name](filters, exercise));

export const matchesFilters = (filters: Filters, exercise: Filterable): boolean =>
  failedFilters(filters, exercise).length === 0;

export const activeFilters = (filters: Filters): FilterName[] =>
  FILTER_NAMES.filter((name) =>
    name === 'onlyCategories' ? filters[name].length > 0 : filters[name] !== NO_FILTERS[name],
  );
