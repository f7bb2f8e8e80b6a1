import type { ComponentType } from 'react';

import type { PageProps } from '../../../utils/screen/navigation';

export function loadGraphPage(): Promise<{ default: ComponentType<PageProps<'Graph'>> }> {
  return import('../GraphPage');
}

/** A phone has the page in the app. */
export const canLoadAhead = (): boolean => true;
