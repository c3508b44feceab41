import { useLingui } from '@lingui/react/macro';

import { setLogDuration } from '@/data/logs';
import type { WorkoutLog } from '@/domain/log';
import { useWrite } from '@/hooks/useWrite';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

import { useDurationField } from './useDurationField';

export function CorrectDialog({ log, onClose }: { log: WorkoutLog; onClose: () => void }) {
  const { t } = useLingui();
  const write = useWrite();
  const { durationSec, field } = useDurationField(log.durationSec);
  async function save() {
    if (durationSec === null) return;
    const { ok } = await write((db) => setLogDuration(db, log.id, durationSec));
    if (ok) onClose();
  }
  return (
    <ConfirmDialog
      title={t`Correct the time`}
      message={log.exerciseName}
      confirmLabel={t`Save`}
      canConfirm={durationSec !== null}
      onConfirm={() => void save()}
      onCancel={onClose}
    >
      {field}
    </ConfirmDialog>
  );
}
