import { CATEGORIES, type Category } from '@/domain/category';
import type { ExerciseSummary } from '@/domain/exercise';
import { searchKey } from '@/domain/search';

export type ListItem =
  | { key: string; category: Category; count: number }
  | { key: string; exercise: ExerciseSummary; isLast: boolean };

// A new read keeps the objects that did not change, so each name is folded once.
const keys = new WeakMap<ExerciseSummary, string>();

function keyOf(exercise: ExerciseSummary): string {
  const key = keys.get(exercise) ?? searchKey(exercise.name);
  keys.set(exercise, key);
  return key;
}

const byName = (a: ExerciseSummary, b: ExerciseSummary) =>
  Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));

/** Each category that has a match, followed by its matches in order of name. */
export function listItems(
  exercises: readonly ExerciseSummary[],
  query: string,
  onlyCategory: Category | null,
): ListItem[] {
  const wanted = searchKey(query);
  return (onlyCategory ? [onlyCategory] : CATEGORIES).flatMap((category): ListItem[] => {
    const matches = exercises
      .filter((exercise) => exercise.category === category && keyOf(exercise).includes(wanted))
      .sort(byName);
    if (matches.length === 0) return [];
    return [
      { key: `category:${category}`, category, count: matches.length },
      ...matches.map((exercise, index) => ({
        key: exercise.id,
        exercise,
        isLast: index === matches.length - 1,
      })),
    ];
  });
}
