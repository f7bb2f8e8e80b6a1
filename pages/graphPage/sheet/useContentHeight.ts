import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import { useSessionState } from '../session/session';

interface ContentHeight {
  /** Null until it has been measured. */
  content: number | null;
  /** Props for the view that holds the content. */
  measuring: { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };
}

/** The height of the sheet's content. Answers grow and shrink with the numbers, so it waits for a drag to end. */
export function useContentHeight(): ContentHeight {
  const moving = useSessionState(({ graph, settled }) => graph !== settled);
  const [measured, setMeasured] = useState<number | null>(null);
  const [content, setContent] = useState(measured);
  if (!moving && content !== measured) setContent(measured);
  const ref = useRef<View>(null);
  // On the web a page under another measures 0.
  const adopt = (height = 0): void => (height > 0 ? setMeasured(Math.round(height)) : undefined);
  // The canvas waits for the first height, which `onLayout` would give two frames later.
  useLayoutEffect(() => adopt(ref.current?.offsetHeight), []);
  return { content, measuring: { ref, onLayout: ({ nativeEvent }) => adopt(nativeEvent.layout.height) } };
}
