import { FAMILY_NAMES } from './canvas';

const SIZES = [
  [390, 844],
  [320, 568],
  [844, 390],
  [768, 1024],
];
const ENTRIES = ['0', '1/3', '-7', '1000', '-999/1000', '1/1000', '0.1', '4', 'π/7', '1/0', 'x', ''];
const BUTTONS = new RegExp(
  `^(Increase|Decrease|Play|Pause|Reset|Overlay|Pin|Unpin|Fit|Show|Hide|Remove second|${Object.values(FAMILY_NAMES).join('|')})`,
);

/** Things to do to the canvas, each at any moment, whichever fingers are down. */
export function monkeyActions(canvas, { real, int, pick }) {
  const { page, touch } = canvas;
  const size = () => page.viewportSize();
  const anywhere = () => ({ x: real(0, size().width), y: real(0, size().height) });
  // Clear of Back, which would end the visit.
  const onPaper = () => ({ x: real(70, size().width - 70), y: real(10, size().height * 0.4) });
  const fingersDown = () => Object.keys(touch.fingers).map(Number);
  const liftAll = async () => fingersDown().length > 0 && touch.up();

  /** Always rolls once, so that what is on screen does not change the later actions of a seed. */
  async function oneOf(locator) {
    const share = real(0, 1);
    const all = await locator.elementHandles();
    return all[Math.floor(share * all.length)];
  }
  const press = async (locator) => (await oneOf(locator))?.dispatchEvent('click');

  async function onSlider() {
    const [from, to] = [real(0.05, 0.95), real(-0.2, 1.2)];
    const box = await (await oneOf(page.getByRole('slider')))?.boundingBox();
    if (!box || box.y + box.height > size().height) return null;
    return [from, to].map((share) => ({ x: box.x + share * box.width, y: box.y + box.height / 2 }));
  }

  const actions = {
    async land() {
      const [spot, finger] = [onPaper(), int(0, 3)];
      if (!touch.fingers[finger]) await touch.down(spot, finger);
    },
    async lift() {
      const finger = pick(...fingersDown());
      if (finger !== undefined) await touch.up(finger);
    },
    async move() {
      const targets = fingersDown().map((finger) => [finger, anywhere()]);
      if (targets.length > 0) await touch.glide(Object.fromEntries(targets), 2);
    },
    async drag() {
      await liftAll();
      await touch.drag(onPaper(), anywhere(), 3);
    },
    async pinch() {
      await liftAll();
      await touch.pinch(
        { ...onPaper(), x: size().width / 2 + real(-30, 30) },
        pick(2, 20, 130),
        pick(0, 4, 300),
        4,
      );
    },
    async doubleTap() {
      await liftAll();
      await touch.tap(onPaper(), 2);
    },
    async wheel() {
      const { x, y } = onPaper();
      await page.mouse.move(x, y);
      await page.mouse.wheel(0, real(-3000, 3000));
    },
    async sliders() {
      await liftAll();
      const ways = [await onSlider(), await onSlider()].slice(0, int(1, 2)).filter(Boolean);
      for (const [finger, [from]] of ways.entries()) await touch.down(from, finger);
      if (ways.length > 0) await touch.glide({ ...ways.map(([, to]) => to) }, 3);
    },
    async type() {
      const text = pick(...ENTRIES);
      const chip = await oneOf(page.getByRole('button', { name: /^Type a value/ }));
      if (!chip) return;
      await chip.dispatchEvent('click');
      await page.getByRole('textbox').fill(text);
      await page.keyboard.press('Enter');
      await press(canvas.button('Cancel'));
    },
    tab: () => press(page.getByRole('tab')),
    button: () => press(page.getByRole('button', { name: BUTTONS })),
    async resize() {
      const [width, height] = pick(...SIZES);
      await page.setViewportSize({ width, height });
    },
  };
  const names = [...Object.keys(actions), 'land', 'land', 'move', 'move', 'sliders', 'button', 'button'];
  return { liftAll, onSlider, act: () => actions[pick(...names)]() };
}
