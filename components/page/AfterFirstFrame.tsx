import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  children: ReactNode;
}

/** For the foot of a long page: the top is drawn first, and this follows without holding it up. */
export default function AfterFirstFrame({ children }: Props): ReactNode {
  return useDeferredValue(true, false) && children;
}
