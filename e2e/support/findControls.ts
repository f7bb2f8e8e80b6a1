/**
 * An init script, which finds the controls on screen by their roles and sorts them into kinds. Wide ones that are
 * drawn the same are one kind if there are `alike` of them, and so are names that differ only in content.
 */
export function findControls(alike) {
  const ROLES = ['button', 'tab', 'switch', 'slider', 'radio', 'checkbox', 'link']
    .map((role) => `[role=${role}]`)
    .join();
  const ICONS = /\p{Private_Use}/gu;
  const CONTENT = /[^a-z ].*|\b[a-z]\b.*/is;
  const nameOf = (control) => control.ariaLabel ?? control.textContent.replace(ICONS, '');
  const lookOf = (control) => `${control.dataset.testid?.split('-')[0]} ${control.className}`;

  function controls() {
    const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const all = [...scope.querySelectorAll(ROLES)].filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
    const isRow = (control) =>
      control.offsetWidth > innerWidth / 3 &&
      all.filter((other) => lookOf(other) === lookOf(control)).length >= alike;
    const kindOf = (control) =>
      `${control.role} ${(!isRow(control) && nameOf(control).replace(CONTENT, '').trim()) || lookOf(control)}`;
    return Map.groupBy(all, kindOf);
  }

  let aimed;
  const controlAt = ({ x, y }) => document.elementFromPoint(x, y)?.closest(ROLES);
  Object.assign(window, {
    kinds: () => [...controls().keys()],
    /** Scrolls the first of a kind into view and gives its middle, or null if it cannot be touched. */
    aim(kind) {
      aimed = controls().get(kind)?.[0];
      aimed?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const box = aimed?.getBoundingClientRect();
      const spot = box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      return spot && controlAt(spot) === aimed ? { ...spot, name: nameOf(aimed) } : null;
    },
    isStillAimed: (spot) => controlAt(spot) === aimed,
  });
}
