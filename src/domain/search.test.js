import { searchKey } from './search';

const finds = (query, name) => searchKey(name).includes(searchKey(query));

test.each([
  ['PLANK', 'Side plank'],
  ['releve', 'Relevé'],
  ['relevé', 'Releve'],
  ['  side   pl', 'Side plank'],
  ['fuss', 'Fußkreisen'],
  ['ISINMA', 'Isınma'],
  ['ΑΣ', 'Άσκηση'],
  ['lodka', 'Łódka'],
  ['child’s', "Child's pose"],
  ['push up', 'Push-ups'],
  ['100%', '100% effort'],
  ['', 'Squats'],
])('%j finds %j', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each(['%', '_', 's_uats', '.*', '^', 'lunge'])('%j does not find "Squats"', (query) => {
  expect(finds(query, 'Squats')).toBe(false);
});
