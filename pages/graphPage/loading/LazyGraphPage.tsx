import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { create } from 'zustand';

import WaitingScreen from '../../../components/app/WaitingScreen';
import { useGraphOffered } from '../../../utils/screen/graphOffer';
import type { PageProps } from '../../../utils/screen/navigation';
import { canLoadAhead, loadGraphPage } from './loadGraphPage';

/** Not React.lazy: a Suspense fallback stays up for 300 ms, however soon the page is there. */
const useLoaded = create<{ Page?: ComponentType<PageProps<'Graph'>> }>(() => ({}));

async function load(isAhead: boolean): Promise<void> {
  const { default: Page, warmUp } = await loadGraphPage();
  if (isAhead && !useLoaded.getState().Page) void warmUp();
  useLoaded.setState({ Page });
}

// Start-up never waits for Skia. It loads while the pupil looks at a list, a lesson or a favourite that leads to it.
// If that fails, the page tries again when it opens, and says so then.
useGraphOffered.subscribe(() => canLoadAhead() && load(true).catch(() => {}));

export default function LazyGraphPage(props: PageProps<'Graph'>): ReactElement {
  const { Page } = useLoaded();
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void load(false).catch(setFailure), []);
  if (failure) throw failure;
  return Page ? <Page {...props} /> : <WaitingScreen />;
}
