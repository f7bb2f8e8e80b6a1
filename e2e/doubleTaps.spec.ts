import { expect, test } from './support/fixtures';
import { HurriedFinger } from './support/HurriedFinger';
import { button, byId, content, heading, pointsOf, star } from './support/study';
import { pageOf, sweep } from './support/sweep';

const points = pointsOf(content.chapters[0]);
const STRESS = process.env.STRESS;

/** Where each sweep starts, and the further pages that are its own. Any other page is swept by all that reach it. */
const SWEEPS = {
  '/graph/quadratic-vertex': [],
  '/': ['/graphs', '/settings'],
  '/chapters': ['/grade/*', '/chapter/*'],
  [`/point/${points[1].id}`]: [],
  '/formulas': ['/formula/*'],
  '/mistakes': ['/mistakes/*', '/mistake/*', '/review/*'],
  '/favourites': [],
  '/progress': [],
  '/search': [],
};

for (const address of Object.keys(SWEEPS)) {
  test(`From ${address}, a double tap on any control stores and opens what one tap does`, async ({
    page,
  }) => {
    test.setTimeout(STRESS ? 1_800_000 : 300_000);
    const finger = await HurriedFinger.on(page, STRESS ? Infinity : 3);
    if (['/favourites', '/progress'].includes(address))
      for (const { id } of points.slice(0, 3)) await star(page, `/point/${id}`);
    const open = async () => {
      await page.goto(address);
      await page.getByRole('button').first().waitFor();
      if (address === '/search') await byId(page, 'search-input').fill('二次');
    };
    const others = Object.entries(SWEEPS).filter(([start]) => start !== address);
    const tapped = await sweep(finger, open, others.flat(2).map(pageOf));
    expect(tapped).toContain('button Back');
    expect(tapped.length).toBeGreaterThan(2);
  });
}

test('A double tap on Next turns one page, and a tap elsewhere straight after it is taken', async ({
  page,
}) => {
  await page.goto(`/point/${points[0].id}`);
  await button(page, 'Next').dblclick({ delay: 60 });
  await byId(page, 'star').click({ force: true });
  await expect(byId(page, 'star')).toBeChecked();
  await expect(heading(page, points[1].title)).toBeVisible();
});

test('A double tap on + steps a value twice', async ({ page }) => {
  await page.goto('/graph/linear');
  await button(page, 'Increase k').dblclick({ delay: 60 });
  await expect(byId(page, 'slider-k')).toHaveAttribute('aria-valuenow', '1.2');
});
