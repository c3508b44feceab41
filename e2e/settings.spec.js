import { expect, test } from './support/app';

test('settings take effect at once and survive a reload', async ({ app, page }) => {
  const radios = ['12', 'Sunday', '5'].map((name) =>
    page.getByRole('radio', { name, exact: true }),
  );
  const switches = ['Spin sound', 'Haptics', 'Timer cues'].map((name) =>
    page.getByRole('switch', { name }),
  );
  await app.open();
  await app.openTab('settings');
  for (const control of [...radios, ...switches]) await control.click();
  await app.openTab('wheel');
  await expect(app.segments).toHaveCount(12);

  await page.reload();
  await expect(app.segments).toHaveCount(12);
  await app.openTab('settings');
  for (const radio of radios) await expect(radio).toBeChecked();
  for (const toggle of switches) await expect(toggle).not.toBeChecked();
});
