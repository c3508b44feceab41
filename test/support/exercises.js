import { saveCustomExercise } from '@/data/customExercises';

import { openTestDatabase } from './world';

export const customDetails = (fields) => ({
  name: 'Wall sit',
  category: 'strength',
  description: '',
  suggestedMinutes: 3,
  isQuiet: false,
  isStanding: false,
  isEasyOnKnees: false,
  isOneSided: false,
  ...fields,
});

/** Puts custom exercises on the disk before the app starts. */
export async function storeCustomExercises(exercises) {
  const database = await openTestDatabase();
  await database.write(async (db) => {
    for (const [index, fields] of exercises.entries()) {
      await saveCustomExercise(db, `custom-${index}`, customDetails(fields), Date.now());
    }
  });
  await database.close();
}
