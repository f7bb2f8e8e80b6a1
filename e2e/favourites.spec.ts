import { Touchscreen } from '../scripts/browser/touch';
import { expect, test } from './support/fixtures';
import { button, byId, content, goBack, heading, row, star, tab, text } from './support/study';

const [point] = content.points;
const [mistake] = content.mistakes;
const formula = content.formulas.find(({ id }) => id === 'quadratic-formula');

const rows = (page) => byId(page, 'favourite-row');
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const filter = (page) => page.getByRole('searchbox', { name: 'Filter favourites' });
const expectRows = (page, titles) => expect(rows(page)).toHaveText(titles.map((title) => new RegExp(title)));

async function starThree(page) {
  await star(page, `/point/${point.id}`);
  await star(page, `/formula/${formula.id}`);
  await star(page, `/mistake/${mistake.id}`);
  await goBack(page);
  await button(page, 'Favourites').click();
  await expectRows(page, [mistake.title, formula.name, point.title]);
}

async function writeNote(page, title, note) {
  await button(page, `Edit note on ${title}`).click();
  await field(page, 'Note').fill(note);
  await button(page, 'Save').click();
  await expect(text(page, `Note: ${note}`)).toBeVisible();
}

/** A drag from the middle of a row, by finger or by mouse. */
async function swipe(page, target, distance, by = 'finger') {
  const { x, y, width, height } = await target.boundingBox();
  const from = { x: x + width / 2, y: y + height / 2 };
  if (by === 'finger') return (await Touchscreen.of(page)).drag(from, { ...from, x: from.x + distance });
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + distance, from.y, { steps: 8 });
  await page.mouse.up();
}

test('A swipe or the star removes a row, and one Undo restores their places and notes', async ({ page }) => {
  await starThree(page);
  await writeNote(page, formula.name, '先化成一般形式');
  await swipe(page, rows(page).nth(0), -30);
  await swipe(page, rows(page).nth(2), -30, 'mouse');
  await swipe(page, rows(page).nth(1), -150);
  await expectRows(page, [mistake.title, point.title]);
  await swipe(page, rows(page).nth(1), -150, 'mouse');
  await expectRows(page, [mistake.title]);
  await button(page, `Remove ${mistake.title}`).click();
  await expect(text(page, 'Star items to keep them here.')).toBeVisible();
  await button(page, 'Undo').click();
  await expectRows(page, [mistake.title, '先化成一般形式', point.title]);
  await row(page, 'Note: 先化成一般形式').click();
  await expect(byId(page, 'favourite-note')).toContainText('先化成一般形式');
});

test('Chips, the filter and folded days narrow the list', async ({ page }) => {
  await starThree(page);
  await writeNote(page, point.title, 'Quiz on Friday');
  await tab(page, 'Formulas 1').click();
  await expectRows(page, [formula.name]);
  await tab(page, 'All 3').click();
  await filter(page).fill('　ＱＵＩＺ　friday');
  await expectRows(page, [point.title]);
  await filter(page).fill('b²-4ac');
  await expectRows(page, [formula.name]);
  await filter(page).fill('%');
  await expect(text(page, 'No matches — try fewer characters.')).toBeVisible();
  await button(page, 'Clear filter').click();
  await row(page, 'Today 3').click();
  await expect(rows(page)).toHaveCount(0);
  await row(page, 'Today 3').click();
  await expect(rows(page)).toHaveCount(3);
});

test('A note that is too long is refused, and typed text is not lost without a question', async ({
  page,
}) => {
  await page.goto('/formulas');
  await byId(page, 'formula-card').first().click();
  await byId(page, 'star').click();
  await row(page, 'Add a note').click();
  await field(page, 'Note').fill('题'.repeat(503));
  await button(page, 'Save').click();
  await expect(text(page, 'At most 500 characters. Delete 3 to save.')).toBeVisible();
  for (const leave of [() => button(page, 'Cancel').click(), () => page.goBack()]) {
    await leave();
    await expect(heading(page, 'Discard your changes?')).toBeVisible();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Note')).toHaveValue('题'.repeat(503));
  }
  await field(page, 'Note').fill('😀'.repeat(500));
  await button(page, 'Save').click();
  await expect(byId(page, 'favourite-note')).toContainText('😀'.repeat(500));
  await page.reload();
  await expect(byId(page, 'favourite-note')).toContainText('😀'.repeat(500));
});

test('A starred graph can be named, is found by its equation, and reopens as it was', async ({ page }) => {
  await star(page, '/graph/linear?k=2&b=-1/3');
  await page.goto('/favourites');
  await row(page, 'Edit note on').click();
  await field(page, 'Name').fill('作业第 3 题');
  await button(page, 'Save').click();
  await filter(page).fill('ｙ＝２ｘ－１/３');
  await row(page, /^作业第 3 题/).click();
  await expect(byId(page, 'graph-equation')).toHaveAccessibleName('y = 2x − 1/3');
  await expect(byId(page, 'star')).toBeChecked();
});

test('On a narrow phone every chip is on screen, and a filter shows its matches from the top', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await starThree(page);
  for (const chip of await page.getByRole('tab').all()) await expect(chip).toBeInViewport({ ratio: 1 });
  await button(page, `Edit note on ${point.title}`).scrollIntoViewIfNeeded();
  await expect(row(page, 'Today 3')).not.toBeInViewport();
  await filter(page).fill('o');
  await expect(row(page, /^Today [23]/)).toBeInViewport();
});
