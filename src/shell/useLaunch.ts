import { useEffect, useState } from 'react';

import type { Services } from '@/hooks/services';
import { awaitSoleUse } from '@/platform/soleUse';

import { startServices, stopServices } from './startServices';

export type Launch =
  | { status: 'opening' | 'openElsewhere' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services };

/** Opens the database while mounted. Mount again to retry. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  useEffect(() => {
    const started = awaitSoleUse(() => setLaunch({ status: 'openElsewhere' })).then(startServices);
    started.then(
      (services) => setLaunch({ status: 'ready', services }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
    return () => void started.then(stopServices, () => undefined);
  }, []);
  return launch;
}
