import { axeFindings, layoutFindings } from './support/barriers';
import { expect, test } from './support/fixtures';
import { byId, heading } from './support/study';
import { TOURS } from './support/tours';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

test.use({ viewport: SMALL_PHONE });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`Every screen of ${name} passes axe, and fits a small phone and a tablet`, async ({ page }) => {
    await tour(page, async (scene, landmark) => {
      await landmark.waitFor();
      const shown = landmark.page();
      for (const size of [TABLET, SMALL_PHONE]) {
        await shown.setViewportSize(size);
        const message = `${scene} at ${size.width} pt`;
        await expect.poll(() => shown.evaluate(layoutFindings), { message }).toEqual([]);
      }
      expect.soft(await axeFindings(shown), scene).toEqual([]);
    });
  });
}

test('A formula is spoken in plain signs', async ({ page }) => {
  await page.goto('/formula/quadratic-formula');
  await expect(byId(page, 'formula-notation').getByRole('img').first()).toHaveAccessibleName(
    'x=(−b±√(b²−4ac))/(2a)',
  );
});

for (const [locale, lang, title] of [
  ['zh-CN', 'zh-CN', '初中数学手册'],
  ['fr-FR', 'en', 'Math Reference'],
]) {
  test.describe(`On a device set to ${locale}`, () => {
    test.use({ locale });
    test(`the page's language is ${lang}, as its interface is`, async ({ page }) => {
      await page.goto('/');
      await expect(heading(page, title)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', lang);
    });
  });
}
