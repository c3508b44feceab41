import { useState } from 'react';

import type { Category } from '@/domain/category';
import type { ExerciseSummary } from '@/domain/exercise';

/** What the list shows, and where it starts. */
export interface Scope {
  query: string;
  category: Category | null;
  revealId?: string;
}

export const EVERYTHING: Scope = { query: '', category: null };

/** When an exercise has been added, drops any search that could hide it and points the list at it. */
export function useScope(oldestFirst: readonly ExerciseSummary[] | undefined) {
  const [scope, setScope] = useState(EVERYTHING);
  const [knownCount, setKnownCount] = useState(oldestFirst?.length);
  if (oldestFirst && oldestFirst.length !== knownCount) {
    setKnownCount(oldestFirst.length);
    if (oldestFirst.length - 1 === knownCount) {
      setScope({ ...EVERYTHING, revealId: oldestFirst[knownCount]?.id });
    }
  }
  return [scope, setScope] as const;
}
