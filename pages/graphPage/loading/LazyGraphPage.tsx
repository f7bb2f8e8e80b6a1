import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import WaitingScreen from '../../../components/app/WaitingScreen';
import type { PageProps } from '../../../utils/screen/navigation';
import { loadGraphPage } from './loadGraphPage';

/** Not React.lazy: a Suspense fallback stays up for 300 ms, however soon the page is there. */
const useLoaded = create<{ Page?: ComponentType<PageProps<'Graph'>>; failure?: unknown }>(() => ({}));

/** Start-up never waits for Skia. This is called once the list of graphs is up, so the canvas is ready when a row is tapped. */
export function prepareGraphPage(): void {
  loadGraphPage().then(
    (module) => useLoaded.setState({ Page: module.default, failure: undefined }),
    (failure: unknown) => useLoaded.setState({ failure }),
  );
}

export default function LazyGraphPage(props: PageProps<'Graph'>): ReactElement {
  const { Page, failure } = useLoaded();
  useEffect(prepareGraphPage, []);
  if (failure) throw failure;
  return Page ? <Page {...props} /> : <WaitingScreen />;
}
