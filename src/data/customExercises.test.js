import { catalogue } from '@/catalogue/catalogue';
import { drawWheel } from '@/workout/drawWheel';
import { storage } from '@test/support/storage';
import { customDetails } from '@test/support/exercises';
import { logOn, openTestDatabase, seededRandom } from '@test/support/world';

import { deleteCustomExercise, saveCustomExercise } from './customExercises';
import { readExercise, setExerciseHidden } from './exercises';
import { insertLog } from './logs';
import { readWheel } from './wheel';

const [BUILT_IN] = catalogue.exercises;

let database;
beforeEach(async () => (database = await openTestDatabase()));

const save = (id, fields, now = 0) =>
  database.write((db) => saveCustomExercise(db, id, customDetails(fields), now));
const hide = (id) => database.write((db) => setExerciseHidden(db, id, true, 0));
const read = (id) => database.read((db) => readExercise(db, id));

test.each([
  ['Wall sit', 'WALL SIT'],
  ['Écarté', 'éCARTÉ'],
  ['Fußkreis', 'FUSSKREIS'],
  ['Wall sit', 'Wall\u200b sit'],
])('%j takes %j in its own category only', async (first, second) => {
  await save('a', { name: first });
  expect(await save('b', { name: second })).toBe('nameTaken');
  expect(await save('b', { name: second, category: 'yoga' })).toBe('saved');
  expect(await save('b', { name: second })).toBe('nameTaken');
});

test("a hidden built-in's name is taken", async () => {
  await hide(BUILT_IN.id);
  expect(await save('a', { name: BUILT_IN.name, category: BUILT_IN.category })).toBe('nameTaken');
});

test('of two saves of one name at once, one goes through', async () => {
  expect(await Promise.all([save('a'), save('b')])).toEqual(['saved', 'nameTaken']);
});

test('an edit keeps the hidden flag and the creation time', async () => {
  await save('a');
  await hide('a');
  await save('a', { name: 'WALL SIT', isQuiet: true }, 1000);
  expect(await read('a')).toMatchObject({
    name: 'WALL SIT',
    isQuiet: true,
    isHidden: true,
    createdAt: '1970-01-01T00:00:00.000Z',
    updatedAt: '1970-01-01T00:00:01.000Z',
  });
});

test('an exercise stays editable when a later catalogue brings its name', async () => {
  await save('a');
  await database.close();
  database = await openTestDatabase({
    version: catalogue.version + 1,
    exercises: [{ id: 'b-new', ...customDetails() }],
  });
  expect(await save('a', { suggestedMinutes: 9 })).toBe('saved');
});

test('a built-in can be neither edited nor deleted', async () => {
  await expect(save(BUILT_IN.id)).rejects.toThrow('built-in');
  await expect(database.write((db) => deleteCustomExercise(db, BUILT_IN.id))).rejects.toThrow(
    'built-in',
  );
});

test('deleting leaves logs under their stored name, and the slot under the latest', async () => {
  storage.sqlite.exec('update exercises set is_hidden = rowid > 2');
  await save('a');
  await database.write(async (db) => {
    await drawWheel(db, 'fresh', seededRandom(1));
    await insertLog(db, logOn('2026-03-09', { exerciseId: 'a', exerciseName: 'Wall sit' }));
  });
  await save('a', { name: 'Chair', category: 'yoga' });
  await database.write((db) => deleteCustomExercise(db, 'a'));

  expect(await read('a')).toBeNull();
  expect(storage.rows('select exercise_id, exercise_name from workout_logs')).toEqual([
    { exercise_id: null, exercise_name: 'Wall sit' },
  ]);
  expect((await database.read(readWheel)).slots.filter((slot) => !slot.isAvailable)).toMatchObject([
    { exerciseId: null, exerciseName: 'Chair', category: 'yoga' },
  ]);
});
