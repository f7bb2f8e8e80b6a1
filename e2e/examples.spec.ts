import { expect, test } from './support/fixtures';
import { button, content, heading } from './support/study';

test('Each example keeps its solution until it is asked for, and the next point starts closed', async ({
  page,
}) => {
  const point = content.points.find(
    ({ examExample, chapterId }, i) =>
      examExample?.includes('答：') && content.points[i + 1].chapterId === chapterId,
  );
  const answer = page.getByText('答：');
  await page.goto(`/point/${point.id}`);
  await expect(heading(page, 'Exam-level example')).toBeVisible();
  await expect(button(page, 'Show solution')).toHaveCount(2);
  await expect(answer).toHaveCount(0);

  await button(page, 'Show solution').last().click();
  await expect(answer.first()).toBeVisible();
  await expect(button(page, 'Show solution')).toHaveCount(1);

  await button(page, 'Show solution').click();
  await button(page, 'Next').click();
  await expect(button(page, 'Show solution').first()).toBeVisible();
});
