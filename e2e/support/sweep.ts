/** An address with its ids left out, such as `/point/*`. */
export const pageOf = (address) => new URL(address, 'file:').pathname.replace(/(?<!^)\/.*/, '/*');

/** What hides other controls waits until they have been tried. */
const LATER = [/^tab /, /^button (Hide|Remove|Reset all|Today)/, /^button Back$/];
const lateness = ({ kind }) => LATER.findIndex((pattern) => pattern.test(kind));

/**
 * Double-taps each kind of control on the page that `open` shows, in its tabs and dialogs, and on the pages
 * that it leads to, other than `leftOut`. Gives the kinds that it tapped.
 */
export async function sweep(finger, open, leftOut) {
  const here = () => pageOf(finger.page.url());
  /** By page and kind. A control's `trail` is the taps that brought it into view. */
  const found = new Map();
  const untried = () => [...found.values()].filter(({ tried }) => !tried).reverse();
  const tapped = [];
  let trail = [];

  async function untriedOnScreen() {
    const ids = new Map((await finger.look()).map((kind) => [`${here()} ${kind}`, kind]));
    if (leftOut.includes(here())) return [];
    for (const [id, kind] of ids) if (!found.has(id)) found.set(id, { id, kind, trail });
    return untried()
      .filter(({ id }) => ids.has(id))
      .sort((a, b) => lateness(a) - lateness(b));
  }

  /** Mostly the last tap of its trail will do, as for a dialog's other button. */
  async function bringBack(control) {
    const tapLast = async () => control.trail.length > 0 && (await finger.tap(control.trail.at(-1)));
    if ((await tapLast()) && (await untriedOnScreen()).includes(control)) return;
    await open();
    for (const kind of control.trail) await finger.look().then(() => finger.tap(kind));
    await finger.look();
  }

  await open();
  await finger.stopClock();
  for (let shown = await untriedOnScreen(); untried().length > 0; shown = await untriedOnScreen()) {
    // The newest control goes first while its trail is fresh, even if it has just gone from the screen.
    const [newest] = untried();
    const control =
      newest.trail.length === trail.length - 1 && lateness(newest) < 0 ? newest : (shown[0] ?? newest);
    if (!shown.includes(control)) await bringBack(control);
    control.tried = true;
    const from = here();
    // An earlier tap may have done away with it.
    if (!(await finger.doubleTap(control.kind))) continue;
    tapped.push(control.kind);
    if (here() !== from && leftOut.includes(here()) && control.kind !== 'button Back')
      await finger.page.goBack();
    else trail = [...control.trail, control.kind];
  }
  return tapped;
}
