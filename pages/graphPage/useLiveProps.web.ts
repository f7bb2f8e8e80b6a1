import { type Ref, useLayoutEffect, useRef } from 'react';

import type { Graph } from '../../utils/maths/graph';
import { useSession } from './session';
import type { LiveProps } from './useLiveProps';

function write(element: HTMLElement, props: LiveProps): void {
  for (const [name, value] of Object.entries(props)) {
    if (name === 'children' && element.textContent !== value) element.textContent = `${value}`;
    if (name !== 'children' && element.getAttribute(name) !== `${value}`)
      element.setAttribute(name, `${value}`);
  }
}

/** A browser has one thread, so a render at each step would fall in the frame. The element is written directly. */
export function useLiveProps<Props extends LiveProps>(
  select: (graph: Graph) => Props,
): Props & { ref?: Ref<never> } {
  const { store } = useSession();
  const ref = useRef<never>(null);
  useLayoutEffect(() => {
    const update = (): void => void (ref.current && write(ref.current, select(store.getState().live)));
    update();
    return store.subscribe(update);
  });
  return { ...select(store.getState().live), ref };
}
