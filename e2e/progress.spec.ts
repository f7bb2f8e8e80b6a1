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

const chapter = content.chapters.find(({ gradeId }) => gradeId === 9);
const points = pointsOf(chapter);
const [category] = content.mistakeCategories;
const mistakes = mistakesOf(category);

test.use({ timezoneId: 'America/New_York' });

test("Progress counts by the device's days across a clock change, and each row leads on", async ({
  page,
}) => {
  // Sunday 7 November has 25 hours there. Greenwich would put these readings on Sunday and Monday.
  await page.clock.setSystemTime('2027-11-06T23:30:00-04:00');
  await page.goto(`/point/${points[0].id}`);
  await expect(button(page, 'Next')).toBeVisible();
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(/^Progress: 1 of/);
  await page.clock.setSystemTime('2027-11-07T00:10:00-04:00');
  await row(page, 'Review unmastered').click();
  await button(page, 'Mastered').click();
  await expect(text(page, `${content.mistakes.length - 1} left`)).toBeVisible();
  await goBack(page);
  await page.clock.setSystemTime('2027-11-07T23:30:00-05:00');
  await row(page, 'Continue reading').click();
  await button(page, 'Next').click();
  await goBack(page);
  await byId(page, 'progress-strip').click();

  await expect(page.getByRole('img', { name: 'Saturday: 1 read, 0 mastered, 0 revised' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sunday: 1 read, 1 mastered, 1 revised' })).toBeVisible();
  await expect(text(page, '2 read')).toBeVisible();

  await tab(page, 'Chapters').click();
  await row(page, `${chapter.title} 2 / ${points.length} read`).click();
  await expect(page).toHaveURL(`/chapter/${chapter.id}`);
  await button(page, 'Review unmastered').click();
  await expect(page).toHaveURL(`/review/chapter-${chapter.id}`);
  await goBack(page);
  await goBack(page);
  await row(page, 'Mistakes by category').click();
  await row(page, `${category.title} 1 / ${mistakes.length}`).click();
  await expect(page).toHaveURL(`/mistakes/${category.id}`);
  await goBack(page);

  await tab(page, 'History').click();
  await expect(byId(page, 'history-row')).toContainText(
    [points[1], points[0], mistakes[0], points[0]].map(({ title }) => title),
  );
  await expect(row(page, 'Yesterday 1')).toBeVisible();
  await row(page, 'Today 3').click();
  await expect(byId(page, 'history-row')).toHaveCount(1);
  await byId(page, 'history-row').click();
  await expect(page).toHaveURL(`/point/${points[0].id}`);
  await expect(button(page, 'Next')).toBeVisible();
});

test('A mastery won under a clock that ran years ahead comes back three days after the clock is put right', async ({
  page,
}) => {
  const openOn = async (date, path) => {
    await page.clock.setSystemTime(`${date}T12:00:00-05:00`);
    await page.goto(path);
  };
  await openOn('2031-01-01', `/review/${category.id}`);
  await button(page, 'Mastered').click();
  await expect(text(page, `${mistakes.length - 1} left`)).toBeVisible();
  await openOn('2027-01-01', '/progress');
  // The chart's read follows the noting of the day in the one queue.
  await expect(heading(page, 'This week')).toBeVisible();
  await openOn('2027-01-03', '/review/due');
  await expect(heading(page, 'Nothing is due')).toBeVisible();
  await openOn('2027-01-04', '/');
  await button(page, '1 check due today').click();
  await expect(heading(page, mistakes[0].title)).toBeVisible();
  await button(page, 'Remembered').click();
  await expect(heading(page, 'Nothing is due')).toBeVisible();
});
