import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { CATEGORY_LOOKS } from '@/components/categories';
import { readActiveExercises } from '@/data/exercises';
import { insertLog } from '@/data/logs';
import { DAY_MS, MINUTE_MS, utcMidnight, type LocalDate } from '@/domain/dates';
import { searchKey } from '@/domain/search';
import { momentAt, momentOn, wallClockOf } from '@/domain/zones';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { device } from '@/platform/device';
import { Chip } from '@/ui/Chip';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { NumberPair, pairOf, parsePair } from './NumberPair';
import { useDurationField } from './useDurationField';

const SUGGESTIONS = 3;
const DEFAULT_DURATION_SEC = 120;
const NOON = 720;

/** The last minute of `date` that has begun. */
function latestMinute(date: LocalDate): number {
  const sinceMidnight = wallClockOf(momentAt(device.now(), device.timeZone())) - utcMidnight(date);
  return Math.floor(Math.min(sinceMidnight, DAY_MS - 1) / MINUTE_MS);
}

export function AddDialog({ date, onClose }: { date: LocalDate; onClose: () => void }) {
  const { t } = useLingui();
  const write = useWrite();
  const exercises = useRead(['activeExercises'], readActiveExercises) ?? [];
  // One id for the dialog, so that a double tap adds one log.
  const [id] = useState(device.newId);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<(typeof exercises)[number]>();
  const [start, setStart] = useState(() => pairOf(Math.min(NOON, latestMinute(date))));
  const { durationSec, field } = useDurationField(DEFAULT_DURATION_SEC);
  const minute = parsePair(start, 0, latestMinute(date));
  const key = searchKey(query);
  const matches = exercises
    .filter(({ name }) => searchKey(name).includes(key))
    // Shortest first, so that an exact name is always among those shown.
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, SUGGESTIONS);
  const log = chosen &&
    minute !== null &&
    durationSec !== null && {
      id,
      sessionId: null,
      exerciseId: chosen.id,
      exerciseName: chosen.name,
      category: chosen.category,
      ...momentOn(date, minute * 60, device.timeZone()),
      durationSec,
      localDate: date,
    };
  async function save() {
    if (log && (await write((db) => insertLog(db, log))).ok) onClose();
  }
  return (
    <ConfirmDialog
      title={t`Add a missed exercise`}
      confirmLabel={t`Save`}
      canConfirm={!!log}
      onConfirm={() => void save()}
      onCancel={onClose}
    >
      <TextField
        label={t`Find an exercise`}
        value={query}
        onChangeText={(typed) => {
          setQuery(typed);
          setChosen(undefined);
        }}
      />
      {matches.map((exercise) => (
        <Chip
          key={exercise.id}
          role="radio"
          label={exercise.name}
          icon={CATEGORY_LOOKS[exercise.category].icon}
          checked={exercise.id === chosen?.id}
          onPress={() => setChosen(exercise)}
        />
      ))}
      {matches.length === 0 && <Text color="muted">{t`No exercises match.`}</Text>}
      {field}
      <NumberPair
        labels={[t`Start hour (0–23)`, t`Start minute`]}
        value={start}
        error={minute === null ? t`Use a time of day that has already come.` : undefined}
        onChange={setStart}
      />
    </ConfirmDialog>
  );
}
