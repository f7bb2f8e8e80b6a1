import { seededDice } from '../scripts/content/expressions/random';
import { Canvas, FAMILY_NAMES } from './support/canvas';
import { expect, test } from './support/fixtures';
import { monkeyActions } from './support/monkey';
import { INKS } from './support/picture';

const SEED = Number(process.env.SEED ?? 2027);
const [RUNS, VISITS, ACTIONS] = process.env.STRESS ? [4, 16, 50] : [1, 3, 30];
/** The spoken view is rounded to 2 decimals. */
const ROUNDING = 0.011;
const PAN_START = { x: 30, y: 96 };

async function expectWidthInBounds(canvas) {
  const { width } = await canvas.view();
  expect(width).toBeGreaterThan(0.5 - ROUNDING);
  expect(width).toBeLessThan(200 + ROUNDING);
}

function expectDrawn(picture) {
  // Nothing but the canvas shows in the top rows, and grid lines cross them in any view.
  const row = Array.from({ length: picture.map.width }, (_, x) => picture.colourAt({ x, y: x % 8 }).join());
  expect(new Set(row).size).toBeGreaterThan(1);
}

/** Starts a pan or a slider's drag, and gives the view that is on screen with the finger still down. */
async function startGesture(canvas, monkey, onSlider) {
  let from;
  await canvas.expectPicture((picture) => {
    expectDrawn(picture);
    // A finger near a dot may drag the dot.
    const hasDot = [INKS.vertex, INKS.point, INKS.second].some((ink) => picture.near(ink, PAN_START, 26));
    from = hasDot ? null : PAN_START;
  });
  const { x, y, width } = await canvas.view();
  const [onTrack] = (onSlider && (await monkey.onSlider())) || [];
  const start = onTrack ?? from;
  // Too far for a tap, which would land on the list once the canvas has gone.
  if (start) await canvas.touch.pull(start, { ...start, x: start.x + (start.x > 200 ? -90 : 90) }, 3);
  await canvas.frames();
  return { x: onTrack || !from ? x : x - (90 * width) / canvas.page.viewportSize().width, y, width };
}

const equationsOf = async (canvas) =>
  (await canvas.area.getAttribute('aria-label')).split('. x from')[0].replace('Graph of ', '');

test.use({ screenshot: 'only-on-failure' });

for (let seed = SEED; seed < SEED + RUNS; seed++) {
  test(`${VISITS * ACTIONS} random actions from seed ${seed} break nothing, and Back in mid-gesture loses nothing`, async ({
    page,
  }) => {
    test.setTimeout(VISITS * ACTIONS * 2000);
    page.setDefaultTimeout(15_000);
    const dice = seededDice(seed).helpers;
    await page.goto('/graphs');
    for (let visit = 0; visit < VISITS; visit++) {
      const presetId = dice.pick(...Object.keys(FAMILY_NAMES));
      let canvas = await Canvas.pick(page, presetId);
      const monkey = monkeyActions(canvas, dice);
      for (let action = 0; action < ACTIONS; action++) {
        await monkey.act();
        await expectWidthInBounds(canvas);
      }
      await monkey.liftAll();
      // The keypad may be open in place of the tabs.
      const cancel = page.getByRole('button', { name: 'Cancel', includeHidden: true });
      if ((await page.getByRole('tab').count()) === 0) await cancel.dispatchEvent('click');
      // This stops any play.
      await page.getByRole('tab', { name: 'Sliders' }).dispatchEvent('click');

      const view = await startGesture(canvas, monkey, visit % 2 === 1);
      await canvas.still();
      const equation = await canvas.equation.getAttribute('aria-label');
      // The spoken label has the selected function as it was before the gesture, and the card has it as it is.
      const name = equation.split(' ')[0];
      const othersOf = async () =>
        (await equationsOf(canvas)).split('; ').filter((one) => !one.startsWith(`${name} `));
      const others = await othersOf();
      await canvas.button('Back').dispatchEvent('click');
      await expect(canvas.area).toHaveCount(0);
      await monkey.liftAll();

      canvas = await Canvas.pick(page, presetId);
      await canvas.expectEquation(equation);
      expect(await othersOf()).toEqual(others);
      await canvas.expectView(view);
      await canvas.expectPicture(expectDrawn);
      await canvas.button('Back').tap();
    }
  });
}
