import { underToast } from './support/barriers';
import { expect, test } from './support/fixtures';
import { byId, content, goBack, star } from './support/study';

test.use({ viewport: { width: 320, height: 568 } });

async function flipStar(page, checked) {
  await byId(page, 'star').tap();
  await expect(byId(page, 'star')).toBeChecked({ checked });
}

/** A toast that is still sliding in is out of view, and would cover nothing. */
async function expectClear(page) {
  const toast = byId(page, 'toast');
  await expect(async () => {
    await expect(toast).toBeInViewport({ ratio: 1, timeout: 500 });
    expect(await toast.evaluate(underToast)).toEqual([]);
  }).toPass({ timeout: 5000 });
}

// The toast stays for good, so that a slow machine does not see it leave.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const start = setTimeout;
    Object.assign(window, { setTimeout: (act, ms, ...rest) => (ms >= 7000 ? 0 : start(act, ms, ...rest)) });
  }),
);

test('A toast covers no control on a page with a footer, on a list or on Home, as the pupil goes back', async ({
  page,
}) => {
  await page.goto('/mistakes');
  await page.getByRole('button', { name: content.mistakeCategories[0].title }).tap();
  await byId(page, 'mistake-row').first().tap();
  for (const checked of [true, false]) await flipStar(page, checked);
  await expectClear(page);
  for (const landmark of [
    byId(page, 'mistake-row'),
    page.getByRole('heading', { name: 'Common Mistakes' }),
    byId(page, 'progress-strip'),
  ]) {
    await goBack(page);
    await landmark.first().waitFor();
    await expectClear(page);
  }
});

test('A toast covers no control on the canvas, whichever tab the sheet shows, and when it is shut', async ({
  page,
}) => {
  await star(page, '/graph/quadratic-vertex?h=500');
  await flipStar(page, false);
  for (const control of [
    ...(await page.getByRole('tab').all()),
    page.getByRole('button', { name: /the panel$/ }),
  ]) {
    await expectClear(page);
    await control.tap();
  }
  await expectClear(page);
});
