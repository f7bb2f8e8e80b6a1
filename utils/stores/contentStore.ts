import { useEffect } from 'react';
import { create } from 'zustand';

import type { Catalogue, ContentType, FormulaCategory, LoadedFormulas, LoadedItem } from '../../Types';
import type { ContentReader } from '../storage/repository';

/** Enough for a long stack of pages or a screen of rows to come back without a read. */
const KEPT_READINGS = 200;

type Reading = { value: unknown } | { error: unknown };

interface ContentState {
  catalogue: Catalogue | null;
  /** Null until there is content to read. */
  reader: ContentReader | null;
  readings: Map<string, Reading>;
}

export const useContentStore = create<ContentState>(() => ({
  catalogue: null,
  reader: null,
  readings: new Map(),
}));

const underWay = new Set<string>();
/** How many mounted components show each reading. */
const watchers = new Map<string, number>();

/** What has been read is kept when only its source changes, so that an open page does not blink. */
export function serveContent(reader: ContentReader, catalogue: Catalogue): void {
  const sameContent = useContentStore.getState().catalogue?.contentVersion === catalogue.contentVersion;
  if (!sameContent) underWay.clear();
  useContentStore.setState(sameContent ? { reader } : { reader, catalogue, readings: new Map() });
}

export function withdrawContent(): void {
  underWay.clear();
  useContentStore.setState(useContentStore.getInitialState());
}

async function load(key: string, read: (reader: ContentReader) => Promise<unknown>): Promise<void> {
  const { reader, catalogue, readings } = useContentStore.getState();
  if (!reader || readings.has(key) || underWay.has(key)) return;
  underWay.add(key);
  const reading = await read(reader).then(
    (value) => ({ value }),
    (error: unknown) => ({ error }),
  );
  if (useContentStore.getState().catalogue !== catalogue) return;
  underWay.delete(key);
  useContentStore.setState((state) => {
    const excess = state.readings.size - KEPT_READINGS;
    const kept = [...state.readings].filter(([other], age) => age > excess || watchers.get(other));
    return { readings: new Map(kept).set(key, reading) };
  });
}

function useReading<Value>(key: string, read: (reader: ContentReader) => Promise<Value>): Value | undefined {
  const reading = useContentStore((state) => state.readings.get(key));
  useCatalogue();
  useEffect(() => {
    watchers.set(key, (watchers.get(key) ?? 0) + 1);
    return () => void watchers.set(key, (watchers.get(key) ?? 1) - 1);
  }, [key]);
  useEffect(() => void load(key, read));
  if (reading && 'error' in reading) throw reading.error;
  return reading?.value as Value | undefined;
}

export function useCatalogue(): Catalogue | null {
  return useContentStore((state) => state.catalogue);
}

/** Undefined while it loads, and null if there is no such item. */
export function useContentItem<Type extends ContentType>(
  type: Type,
  id: string,
): LoadedItem<Type> | null | undefined {
  return useReading(`${type}:${id}`, (reader) => reader.readItem(type, id));
}

export function useFormulasIn(category: FormulaCategory, limit?: number): LoadedFormulas | undefined {
  return useReading(`category:${category}:${limit}`, (reader) => reader.readFormulasIn(category, limit));
}
