import { readFileSync } from 'node:fs';

import { expect } from './fixtures';

export const content = JSON.parse(readFileSync('assets/content.json', 'utf8'));

/** Covered pages stay in the document, so these look at the top one alone. */
export const byId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const row = (page, name) => page.getByRole('button', { name });
export const heading = (page, name) => page.getByRole('heading', { name });
export const tab = (page, name) => page.getByRole('tab', { name });
export const goBack = (page) => button(page, 'Back').click();

export const pointsOf = (chapter) => content.points.filter(({ chapterId }) => chapterId === chapter.id);
export const mistakesOf = (category) =>
  content.mistakes.filter(({ categoryId }) => categoryId === category.id);

export async function star(page, path) {
  await page.goto(path);
  await byId(page, 'star').click();
  await expect(byId(page, 'star')).toBeChecked();
}
