import { AxeBuilder } from '@axe-core/playwright';

/** Axe also finds controls and pictures that have no name. */
export async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, target }) => `${id}: ${target} ${html.slice(0, 80)}`));
}

/** Runs in the page: the controls of which the toast hides a part that could otherwise be seen. */
export function underToast(toast) {
  const overlap = (boxes) =>
    Math.min(...boxes.map(({ right }) => right)) - Math.max(...boxes.map(({ left }) => left)) > 1 &&
    Math.min(...boxes.map(({ bottom }) => bottom)) - Math.max(...boxes.map(({ top }) => top)) > 1;
  const clippers = ({ parentElement: parent }) =>
    parent
      ? [...(getComputedStyle(parent).overflowY === 'visible' ? [] : [parent]), ...clippers(parent)]
      : [];
  return [
    ...document.querySelectorAll(
      'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
    ),
  ]
    .filter((control) => !toast.contains(control) && control.checkVisibility({ visibilityProperty: true }))
    .filter((control) =>
      overlap([toast, control, ...clippers(control)].map((part) => part.getBoundingClientRect())),
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Runs in the page: what is too small, has no role, is not spoken, or does not fit. */
export function layoutFindings() {
  const CONTROL =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  const scrolls = (element, side) => /auto|scroll/.test(getComputedStyle(element)[side]);
  const inScroller = ({ parentElement: parent }, side) =>
    parent !== null && (scrolls(parent, side) || inScroller(parent, side));
  const hasWords = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

  function faultsOf(element) {
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const isControl = element.matches(CONTROL);
    const isSeen = isControl || element.matches('svg') || hasWords(element);
    const isScroller = scrolls(element, 'overflowX') || scrolls(element, 'overflowY');
    return {
      'is under 44 pt': isControl && Math.round(Math.min(box.width, box.height)) < 44,
      'has no role': element.matches('[tabindex="0"]') && !isControl && !isScroller && box.height > 0,
      'is not spoken':
        element.matches('[data-testid=formula-card], [data-testid=formula-notation]') &&
        !element.querySelector('[role=img][aria-label]'),
      'is spoken as LaTeX': /\\[a-z]/i.test(element.ariaLabel ?? ''),
      'passes the side':
        isSeen && (box.left < -1 || box.right > innerWidth + 1) && !inScroller(element, 'overflowX'),
      'passes the top or foot':
        isSeen && (box.top < -1 || box.bottom > innerHeight + 1) && !inScroller(element, 'overflowY'),
      'spills out of its box':
        hasWords(element) &&
        style.textOverflow !== 'ellipsis' &&
        (element.scrollWidth > element.clientWidth + 1 || box.width > element.parentElement.offsetWidth + 1),
    };
  }

  return [...scope.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) =>
      Object.entries(faultsOf(element))
        .filter(([, found]) => found)
        .map(([fault]) => `${element.tagName} "${element.ariaLabel ?? element.textContent}" ${fault}`),
    );
}
