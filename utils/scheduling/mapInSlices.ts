const SLICE_MS = 25;

/** A `map` that lets taps and frames through every few milliseconds. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnds = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item, results.length));
    if (performance.now() > sliceEnds) {
      await new Promise((resume) => setTimeout(resume));
      sliceEnds = performance.now() + SLICE_MS;
    }
  }
  return results;
}
