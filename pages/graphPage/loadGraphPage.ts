import type { ComponentType } from 'react';

import type { PageProps } from '../../utils/navigation';

export function loadGraphPage(): Promise<{ default: ComponentType<PageProps<'Graph'>> }> {
  return import('./GraphPage');
}
