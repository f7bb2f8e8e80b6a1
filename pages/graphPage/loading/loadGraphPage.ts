export function loadGraphPage(): Promise<typeof import('../GraphPage')> {
  return import('../GraphPage');
}

/** A phone has the page in the app. */
export const canLoadAhead = (): boolean => true;
