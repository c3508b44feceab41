import { screen } from '@testing-library/react-native';

import { completeExercise, launchApp, segmentLabels } from '@test/support/app';
import { storage } from '@test/support/storage';

test('spin, time, log', async () => {
  await launchApp();
  expect(segmentLabels()).toHaveLength(8);
  const name = await completeExercise(40);
  expect(storage.rows('select exercise_name, duration_sec from workout_logs')).toEqual([
    { exercise_name: name, duration_sec: 40 },
  ]);
  expect(screen.getByText('1 of 8 done')).toBeOnTheScreen();
});
