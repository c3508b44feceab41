import { t } from '@lingui/core/macro';
import { useCallback } from 'react';

import type { Work } from '@/data/database';
import { showToast } from '@/ui/toast';

import { useServices } from './services';

export type WriteResult<T> = { ok: true; value: T } | { ok: false };

export const showWriteFailure = (): void => showToast({ message: t`Couldn't save — try again` });

/** Runs work in one transaction. A failure shows the toast; the caller keeps what was typed. */
export function useWrite() {
  const { database } = useServices();
  return useCallback(
    async <T>(work: Work<T>): Promise<WriteResult<T>> => {
      try {
        return { ok: true, value: await database.write(work) };
      } catch {
        showWriteFailure();
        return { ok: false };
      }
    },
    [database],
  );
}
