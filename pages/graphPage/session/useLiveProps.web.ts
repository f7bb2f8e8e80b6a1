import { type Ref, useLayoutEffect, useRef } from 'react';

import type { Graph } from '../../../utils/maths/graph/graph';
import { useSession } from './session';
import type { LiveProps } from './useLiveProps';

function write(element: HTMLElement, props: LiveProps, written: LiveProps): void {
  for (const name of Object.keys(props) as (keyof LiveProps)[]) {
    if (props[name] === written[name]) continue;
    if (name === 'children') element.textContent = `${props[name]}`;
    else element.setAttribute(name, `${props[name]}`);
  }
}

/** A browser has one thread, so a render at each step would fall in the frame. The element is written directly. */
export function useLiveProps<Props extends LiveProps>(
  select: (graph: Graph) => Props,
): Props & { ref?: Ref<never> } {
  const { store } = useSession();
  const ref = useRef<never>(null);
  useLayoutEffect(() => {
    let written: LiveProps = {};
    const update = (graph: Graph): void => {
      if (!ref.current) return;
      const props = select(graph);
      write(ref.current, props, written);
      written = props;
    };
    update(store.getState().live);
    return store.subscribe(({ live }, before) => live !== before.live && update(live));
  });
  return { ...select(store.getState().live), ref };
}
