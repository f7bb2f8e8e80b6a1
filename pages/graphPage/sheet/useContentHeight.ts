import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useSessionState } from '../session/session';

interface ContentHeight {
  /** Null until it has been measured. */
  content: number | null;
  onContentLayout: (event: LayoutChangeEvent) => void;
}

/** The height of the sheet's content. Answers grow and shrink with the numbers, so it waits for a drag to end. */
export function useContentHeight(): ContentHeight {
  const moving = useSessionState(({ graph, settled }) => graph !== settled);
  const [measured, setMeasured] = useState<number | null>(null);
  const [content, setContent] = useState(measured);
  if (!moving && content !== measured) setContent(measured);
  return {
    content,
    // On the web a page under another measures 0.
    onContentLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout.height),
  };
}
