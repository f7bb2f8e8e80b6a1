import { expect, test } from './support/fixtures';
import {
  button,
  byId,
  content,
  goBack,
  heading,
  mistakesOf,
  pointsOf,
  row,
  tab,
  text,
} from './support/study';

const chapter = content.chapters.find(({ gradeId }) => gradeId === 8);
const points = pointsOf(chapter);

test('Acceptance check 1: on a fresh install with no network, every tile loads and progress is 0', async ({
  page,
}) => {
  await page.goto('/');
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(
    `Progress: 0 of ${content.points.length} points read, 0 of ${content.mistakes.length} mastered, 0 starred`,
  );
  const tiles = {
    'Function Graphs': () => row(page, 'Inverse proportion'),
    Chapters: () => row(page, 'Grade 9, term 2'),
    Formulas: () => byId(page, 'formula-card').first(),
    'Common Mistakes': () => row(page, `0 / ${mistakesOf(content.mistakeCategories[7]).length}`).last(),
    Favourites: () => text(page, 'Star items to keep them here.'),
  };
  for (const [tile, shown] of Object.entries(tiles)) {
    await button(page, tile).click();
    await expect(shown()).toBeVisible();
    await goBack(page);
  }
  await expect(row(page, 'Continue reading')).toBeHidden();
});

test('Acceptance check 7: opening a point takes its Grade 8 chapter from 0 / N to 1 / N, for good', async ({
  launch,
}) => {
  let page = await launch();
  await button(page, 'Chapters').click();
  await row(page, 'Grade 8, term 1').click();
  const card = () => row(page, `${chapter.order} ${chapter.title}`);
  await expect(card()).toContainText(`0 / ${points.length}`);
  await card().click();
  await byId(page, 'point-row').first().click();
  await expect(heading(page, 'Key points')).toBeVisible();
  await goBack(page);
  await expect(text(page, `1 / ${points.length} read`)).toBeVisible();
  await expect(byId(page, 'point-row').first().getByRole('img', { name: 'Read' })).toBeVisible();
  await goBack(page);
  await expect(card()).toContainText(`1 / ${points.length}`);

  page = await launch('/grade/8/term/1');
  await expect(card()).toContainText(`1 / ${points.length}`);
});

test('Acceptance check 8: a trig formula shows typeset notation and its conditions', async ({ page }) => {
  const formula = content.formulas.find(({ category }) => category === 'trig');
  await page.goto('/formulas');
  await tab(page, 'Trig').click();
  await byId(page, 'formula-card').filter({ hasText: formula.name }).first().click();
  await expect(page).toHaveURL(`/formula/${formula.id}`);
  await expect(byId(page, 'formula-notation').locator('svg path').first()).toBeVisible();
  await expect(byId(page, 'formula-notation')).not.toContainText('\\');
  await expect(byId(page, 'formula-conditions')).toContainText(
    formula.conditions.match(/\p{Script=Han}/u)[0],
  );

  const related = content.points.find(({ id }) => id === formula.relatedPointIds[0]);
  await row(page, related.title).first().click();
  await expect(page).toHaveURL(`/point/${related.id}`);
});

test('Previous and Next go through a chapter, and Home continues from the last point', async ({ page }) => {
  await page.goto(`/point/${points[0].id}`);
  await expect(button(page, 'Previous')).toBeDisabled();
  for (const point of points.slice(1)) {
    await button(page, 'Next').click();
    await expect(page).toHaveURL(`/point/${point.id}`);
  }
  await expect(button(page, 'Next chapter')).toBeEnabled();
  await button(page, 'Previous').click();
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toContainText(`${points.length} / ${content.points.length}`);
  await row(page, 'Continue reading').click();
  await expect(page).toHaveURL(`/point/${points.at(-2).id}`);
});

test('A chapter’s last point leads to the chapter’s mistakes and to the next chapter', async ({ page }) => {
  await page.goto(`/point/${points.at(-1).id}`);
  await byId(page, 'chapter-mistakes').click();
  await expect(page).toHaveURL(`/review/chapter-${chapter.id}`);
  await expect(button(page, 'Show solution')).toBeVisible();
  await goBack(page);
  await button(page, 'Next chapter').click();
  const following = content.chapters[content.chapters.indexOf(chapter) + 1];
  await expect(page).toHaveURL(`/point/${pointsOf(following)[0].id}`);
});

test('A point lists the mistakes that name it, each with its chapter', async ({ page }) => {
  const mistake = content.mistakes.find(
    ({ relatedPointIds: ids }) => ids.length === 1 && points.some(({ id }) => id === ids[0]),
  );
  await page.goto(`/point/${mistake.relatedPointIds[0]}`);
  const listed = byId(page, 'mistake-row').filter({ hasText: mistake.title });
  await expect(listed).toContainText(`Grade 8, term 1 · ${chapter.title}`);
  await listed.click();
  await expect(page).toHaveURL(`/mistake/${mistake.id}`);
});

test('Formulas stand under their chapters, and a term’s tab goes to its first', async ({ page }) => {
  await page.goto('/formulas');
  await tab(page, 'Geometry').click();
  await tab(page, '8A').click();
  await expect(heading(page, `${chapter.order} ${chapter.title}`)).toBeInViewport();
  await expect(byId(page, 'formula-card').first()).toContainText('三角形');
});

test("Each page has an address that survives a reload, and the browser's Back retraces the way", async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Chapters').click();
  await row(page, 'Grade 8, term 1').click();
  await row(page, `${chapter.order} ${chapter.title}`).click();
  await byId(page, 'point-row').first().click();
  await button(page, 'Next').click();
  await expect(page).toHaveURL(`/point/${points[1].id}`);
  await page.goBack();
  await expect(text(page, `2 / ${points.length} read`)).toBeVisible();
  await page.reload();
  await expect(page).toHaveURL(`/chapter/${chapter.id}`);
  await expect(text(page, `2 / ${points.length} read`)).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Grade 8, term 1')).toBeVisible();
});

test('An unknown id shows "not found", with a way home, and marks nothing as read', async ({ page }) => {
  for (const path of [
    'chapter/x',
    'formula/x',
    'mistake/x',
    'mistakes/x',
    'review/x',
    'grade/6/term/1',
    'point/x',
  ]) {
    await page.goto(`/${path}`);
    await expect(heading(page, 'Page not found')).toBeVisible();
  }
  await button(page, 'Go home').click();
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(/^Progress: 0 of/);
});

test('"Try it on the graph" opens the canvas with the parameters of the point', async ({ page }) => {
  const point = content.points.find(({ graph }) => /^-?[2-5]$/.test(graph?.paramValues?.k));
  await page.goto(`/point/${point.id}`);
  await row(page, 'Try it on the graph').click();
  await expect(byId(page, 'slider-k')).toHaveAttribute('aria-valuenow', point.graph.paramValues.k);
});
