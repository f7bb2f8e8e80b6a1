import { Touchscreen } from '../../scripts/browser/touch';
import { expect } from './fixtures';
import { Picture } from './picture';

const VIEW = /x from (\S+) to (\S+), y from (\S+) to (\S+?)\.(?: |$)/;

export const FAMILY_NAMES = {
  linear: 'Linear',
  direct: 'Direct proportion',
  'quadratic-general': 'Quadratic, general form',
  'quadratic-vertex': 'Quadratic, vertex form',
  inverse: 'Inverse proportion',
  sine: 'Sine',
  cosine: 'Cosine',
  tangent: 'Tangent',
};

const numberIn = (text) => Number(text.replace('−', '-'));
export const middleOf = (box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

/** The canvas page, as a pupil's fingers and eyes meet it. */
export class Canvas {
  constructor(page, touch) {
    Object.assign(this, { page, touch });
    // A page under another is still in the document.
    const shown = (id) => page.getByTestId(id).filter({ visible: true });
    this.area = shown('graph-canvas');
    this.equation = shown('graph-equation');
    this.caption = shown('graph-caption');
    this.features = shown('graph-features');
    this.comparison = shown('graph-comparison');
    this.sheet = shown('graph-sheet');
    this.star = shown('star');
    this.slider = (key) => shown(`slider-${key}`);
    this.value = (key) => shown(`value-${key}`);
    this.movingValue = (key) => shown(`moving-${key}`);
    this.grabBar = page.getByRole('button', { name: /the panel$/ });
  }

  static async on(page) {
    const canvas = new Canvas(page, await Touchscreen.of(page));
    await canvas.grabBar.waitFor();
    await canvas.still();
    return canvas;
  }

  static async open(page, address) {
    await page.goto(`/graph/${address}`);
    return Canvas.on(page);
  }

  /** From the list of graphs. */
  static async pick(page, presetId) {
    await page.getByRole('button', { name: new RegExp(`^${FAMILY_NAMES[presetId]}`) }).tap();
    return Canvas.on(page);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tab(name) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async frames(count = 3) {
    await this.page.evaluate(async (left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);
  }

  /** Waits until the sheet has come to rest and the label tells the view that is shown. */
  async still() {
    // A change of content is measured at the next frame, and only then is the sheet busy.
    await this.frames(2);
    await expect(this.sheet).toHaveAttribute('aria-busy', 'false');
  }

  /** The view that the canvas speaks, to 2 decimals. */
  async view() {
    await expect(this.area).toHaveAttribute('aria-label', VIEW);
    const [xMin, xMax, yMin, yMax] = VIEW.exec(await this.area.getAttribute('aria-label'))
      .slice(1)
      .map(numberIn);
    return { xMin, xMax, yMin, yMax, width: xMax - xMin, x: (xMin + xMax) / 2, y: (yMin + yMax) / 2 };
  }

  /** Converts between graph units and points, in the part of the canvas above the sheet. */
  async map() {
    await this.still();
    const { xMin, xMax, yMin, yMax } = await this.view();
    const { width } = this.page.viewportSize();
    const height = (await this.sheet.boundingBox()).y;
    const [xScale, yScale] = [width / (xMax - xMin), height / (yMax - yMin)];
    return {
      width,
      height,
      spot: (x, y) => ({ x: (x - xMin) * xScale, y: (yMax - y) * yScale }),
      point: ({ x, y }) => ({ x: xMin + x / xScale, y: yMax - y / yScale }),
    };
  }

  async spotOnTrack(key, value) {
    const slider = this.slider(key);
    await slider.scrollIntoViewIfNeeded();
    const [min, max] = await slider.evaluate((track) => [+track.ariaValueMin, +track.ariaValueMax]);
    const box = await slider.boundingBox();
    return { ...middleOf(box), x: box.x + box.width * Math.min(1, Math.max(0, (value - min) / (max - min))) };
  }

  async valueOf(key) {
    return Number(await this.slider(key).getAttribute('aria-valuenow'));
  }

  /** Types on the keyboard, which is quicker than the keypad. */
  async type(values) {
    for (const [key, text] of Object.entries(values)) {
      await this.value(key).tap();
      await this.page.getByRole('textbox').fill(text);
      await this.page.keyboard.press('Enter');
      await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }
  }

  async typeOnKeypad(values) {
    for (const [key, text] of Object.entries(values)) {
      await this.value(key).tap();
      for (const character of text) await this.button(character).tap();
      await this.button('OK').tap();
      await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }
  }

  /** The page's own clock times the hold, so it has begun by the end of this on any machine. */
  async hold(spot) {
    await this.touch.down(spot);
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 600)));
  }

  async slide(key, to) {
    const from = await this.spotOnTrack(key, await this.valueOf(key));
    await this.touch.drag(from, await this.spotOnTrack(key, to));
  }

  /** The sentences in one row of the Features or Compare tab. */
  async row(heading) {
    const row = this.features.or(this.comparison).getByText(heading, { exact: true }).locator('../..');
    const labels = await row.getByRole('img').evaluateAll((lines) => lines.map((line) => line.ariaLabel));
    return labels.join('; ');
  }

  /** Writes share one queue, so once a later star shows, the graph is on the disk. Leaves the canvas. */
  async leaveStored() {
    await this.tab('Features');
    await this.features.getByRole('button').last().tap();
    await expect(this.area).toHaveCount(0);
    await this.star.tap();
    await expect(this.star).toBeChecked();
  }

  /** Takes screenshots until one passes `check`, since the curve eases into place. */
  async expectPicture(check) {
    await expect(async () => {
      const map = await this.map();
      await check(new Picture(await this.page.screenshot(), map));
    }).toPass({ timeout: 20_000 });
  }

  /** The blue ink is the graph of `f`: all of it, and nothing else. */
  async expectCurve(f) {
    await this.expectPicture((picture) => picture.expectCurve(f));
  }

  /** Gives a way to read every text that the elements have shown in any frame since. */
  async recordTexts(selector) {
    const texts = await this.page.evaluateHandle((wanted) => {
      const seen = new Set();
      const note = () => {
        document.querySelectorAll(wanted).forEach(({ value, textContent }) => seen.add(value ?? textContent));
        requestAnimationFrame(note);
      };
      note();
      return seen;
    }, selector);
    return () => texts.evaluate((seen) => [...seen]);
  }

  async expectView(expected) {
    const near = Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 1)]);
    await expect.poll(() => this.view()).toMatchObject(Object.fromEntries(near));
  }

  async expectEquation(text) {
    await expect(this.equation).toHaveAttribute('aria-label', text);
  }
}
