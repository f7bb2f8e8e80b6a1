/** Skia binds to CanvasKit when it is first imported, so CanvasKit has to be there before the page. */
export async function loadGraphPage(): Promise<typeof import('../GraphPage')> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('../GraphPage');
}

export const canLoadAhead = (): boolean => navigator.onLine;
