import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import WaitingScreen from '../../../components/app/WaitingScreen';
import { useGraphOffered } from '../../../utils/screen/graphOffer';
import type { PageProps } from '../../../utils/screen/navigation';
import { loadGraphPage } from './loadGraphPage';

/** Not React.lazy: a Suspense fallback stays up for 300 ms, however soon the page is there. */
const useLoaded = create<{ Page?: ComponentType<PageProps<'Graph'>>; failure?: unknown }>(() => ({}));

function prepareGraphPage(): void {
  loadGraphPage().then(
    (module) => useLoaded.setState({ Page: module.default, failure: undefined }),
    (failure: unknown) => useLoaded.setState({ failure }),
  );
}

// Start-up never waits for Skia. It loads while the pupil looks at a list, a lesson or a favourite that leads to it.
useGraphOffered.subscribe(prepareGraphPage);

export default function LazyGraphPage(props: PageProps<'Graph'>): ReactElement {
  const { Page, failure } = useLoaded();
  useEffect(prepareGraphPage, []);
  if (failure) throw failure;
  return Page ? <Page {...props} /> : <WaitingScreen />;
}
