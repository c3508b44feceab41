import { expect } from './app';

export const searchField = (app) => app.page.getByRole('searchbox');

export const hiddenToggle = (app, name) =>
  app.page.getByRole('switch', { name: `Hide ${name}`, exact: true });

/** A row's name is the exercise's, then its minutes and badges. */
export const exerciseRow = (app, name) =>
  app.page
    .getByTestId('exercise-list')
    .getByRole('button')
    .filter({ has: app.page.getByText(name, { exact: true }) });

/** Fills in the form for a new exercise and taps Save. `category` and `tags` are labels. */
export async function submitNewExercise(app, { name, category, minutes, tags = [] }) {
  const { page } = app;
  await app.openTab('exercises');
  await page.getByTestId('exercise-add').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  if (category) await page.getByRole('radio', { name: category }).click();
  if (minutes) await page.getByLabel('Suggested minutes').fill(String(minutes));
  for (const tag of tags) await page.getByRole('switch', { name: tag }).click();
  await app.tap('Save');
}

export async function createExercise(app, exercise) {
  await submitNewExercise(app, exercise);
  await expect(searchField(app)).toBeVisible();
}

export async function openExercise(app, name) {
  await app.openTab('exercises');
  await searchField(app).fill(name);
  await exerciseRow(app, name).click();
}

/** Ends on the whole list. */
export async function deleteExercise(app, name) {
  await openExercise(app, name);
  await app.tap('Delete');
  await app.answer('Delete');
  await searchField(app).clear();
}
