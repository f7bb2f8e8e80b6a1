import { expect, test } from './support/fixtures';

test('Acceptance check 10: offline, 二次 finds points, formulas and mistakes, and a result opens', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).click();
  const field = page.getByTestId('search-input');
  // The browser has to fetch the app's own files first, which a phone has in the app.
  await field.fill('圆');
  await expect(page.getByTestId(/^result-/).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await field.fill('二次');
  for (const [type, heading] of Object.entries({
    point: 'Knowledge Points',
    formula: 'Formulas',
    mistake: 'Mistakes',
  })) {
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    const row = page.getByTestId(new RegExp(`^result-${type}-`)).first();
    await expect(row.getByTestId('match').first()).toHaveText('二次');
    const id = (await row.getAttribute('data-testid')).replace(`result-${type}-`, '');
    const [title] = (await row.innerText()).split('\n');
    await row.click();
    await expect(page).toHaveURL(`/${type}/${id}`);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(field).toHaveValue('二次');
  }

  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(field).toHaveValue('');
  await expect(page.getByTestId('recent-query')).toHaveText([/二次/]);
});

test('A pinyin keyboard composes its word undisturbed, and has results meanwhile', async ({
  page,
  context,
}) => {
  await page.goto('/search');
  const field = page.getByTestId('search-input');
  await expect(field).toBeFocused();
  const keyboard = await context.newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('g');
  await expect(page.getByTestId(/^result-/).first()).toBeVisible();
  await compose("gou'gu");
  await expect(page.getByTestId('read-as')).toContainText('勾股');
  await expect(page.getByTestId(/^result-point-/).first()).toContainText('勾股');
  await keyboard.send('Input.insertText', { text: '勾股' });
  await expect(field).toHaveValue('勾股');
  await expect(page.getByTestId('read-as')).toBeHidden();
  await expect(page.getByTestId(/^result-point-/).first()).toContainText('勾股');
});
