import { findControls } from './findControls';
import { expect } from './fixtures';
import { databaseIdle, storedRows, tapDatabase } from './storedRows';

const GAP_MS = 280;
/** After this much more, the next tap is a deliberate one. */
const REST_MS = 130;

/** Taps controls by their kind. The page's clock moves only when told, so a gap is the same on any machine. */
export class HurriedFinger {
  constructor(page) {
    this.page = page;
  }

  static async on(page, alike) {
    await page.addInitScript(tapDatabase);
    await page.addInitScript(findControls, alike);
    await page.clock.install();
    return new HurriedFinger(page);
  }

  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  /** The kinds of control on screen, once it has loaded. */
  async look() {
    let kinds;
    await expect(async () => {
      await this.pass(50);
      expect(await this.page.getByRole('progressbar').count()).toBe(0);
      kinds = await this.call('kinds');
      expect(kinds).not.toEqual([]);
    }).toPass({ intervals: [0], timeout: 60_000 });
    return kinds;
  }

  /** Like `doubleTap`, this is false if there is no such control to touch. */
  async tap(kind) {
    const spot = await this.call('aim', kind);
    if (!spot) return false;
    await this.page.touchscreen.tap(spot.x, spot.y);
    await this.pass(GAP_MS + REST_MS);
    return true;
  }

  /** Unless the same control takes it, the second tap must leave all as the first did. */
  async doubleTap(kind) {
    const spot = await this.call('aim', kind);
    if (!spot) return false;
    await this.page.touchscreen.tap(spot.x, spot.y);
    await this.pass(GAP_MS);
    const afterOne = await this.outcome();
    const isSameControl = await this.call('isStillAimed', spot);
    await this.page.touchscreen.tap(spot.x, spot.y);
    await this.pass(0);
    if (!isSameControl) expect.soft(await this.outcome(), `A double tap on "${spot.name}"`).toEqual(afterOne);
    await this.pass(REST_MS);
    return true;
  }

  async outcome() {
    const { page } = this;
    return {
      rows: await storedRows(page),
      route: page.url(),
      dialogs: await page.getByRole('dialog').count(),
    };
  }

  async pass(ms) {
    await databaseIdle(this.page);
    await this.page.clock.runFor(ms);
  }

  call(name, argument) {
    return this.page.evaluate(([named, given]) => window[named](given), [name, argument]);
  }
}
