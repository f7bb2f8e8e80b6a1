import { expect, test } from './support/fixtures';
import { button, byId, content, goBack, heading, mistakesOf, star, tab, text } from './support/study';

const [category] = [...content.mistakeCategories].sort((a, b) => mistakesOf(a).length - mistakesOf(b).length);
const mistakes = mistakesOf(category);
const total = mistakes.length;

test('Acceptance check 9: with 3 unmastered items, Mastered leaves 2 and the Again item comes back last', async ({
  page,
}) => {
  await page.goto(`/mistakes/${category.id}`);
  await button(page, 'Review unmastered').click();
  for (let left = total; left > 3; left--) {
    await button(page, 'Mastered').click();
    await text(page, `${left - 1} left`).waitFor();
  }
  const [, second, third] = mistakes.slice(-3);
  await expect(text(page, '3 left')).toBeVisible();
  await button(page, 'Mastered').click();
  await expect(text(page, '2 left')).toBeVisible();
  await expect(heading(page, second.title)).toBeVisible();
  await button(page, 'Again').click();
  await expect(heading(page, third.title)).toBeVisible();
  await button(page, 'Again').click();
  await expect(heading(page, second.title)).toBeVisible();
  await expect(text(page, '2 left')).toBeVisible();
  await goBack(page);
  await expect(text(page, `${total - 2} / ${total} mastered`)).toBeVisible();
});

test('A double tap on Mastered or Again acts on one item', async ({ page }) => {
  await page.goto(`/review/${category.id}`);
  await button(page, 'Mastered').dblclick({ delay: 60 });
  await expect(heading(page, mistakes[1].title)).toBeVisible();
  await button(page, 'Again').dblclick({ delay: 60 });
  await expect(heading(page, mistakes[2].title)).toBeVisible();
  await expect(text(page, `${total - 1} left`)).toBeVisible();
});

test('The Mistakes chip of Favourites reviews the starred mistakes, and resets those alone', async ({
  page,
}) => {
  await page.goto(`/mistake/${mistakes[0].id}`);
  await page.getByRole('switch', { name: 'Mastered' }).click();
  await expect(page.getByRole('switch', { name: 'Mastered' })).toBeChecked();
  await star(page, `/mistake/${mistakes[1].id}`);
  await goBack(page);
  await button(page, 'Favourites').click();
  await tab(page, 'Mistakes 1').click();
  await button(page, 'Review unmastered').click();
  await expect(text(page, '1 left')).toBeVisible();
  await button(page, 'Mastered').click();
  await expect(heading(page, 'All items in this scope mastered')).toBeVisible();
  await button(page, 'Reset mastery').click();
  await button(page, 'Reset').click();
  await expect(text(page, '1 left')).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toContainText(`1 / ${content.mistakes.length}`);
});
