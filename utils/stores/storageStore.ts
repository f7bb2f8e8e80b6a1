import { create } from 'zustand';

import type { Trouble } from '../storage/trouble';

export type { Trouble };

interface StorageState {
  /** The user's rows and any stored catalogue are loaded, so pages may mount. */
  ready: boolean;
  trouble: Trouble | null;
  /** A newer version of the content could not be imported, and the previous one is shown. */
  updateFailed: boolean;
  /** Something that happened to the pupil's data, to be said once. */
  notice: string | null;
  /** How many damaged files are kept beside the database. */
  setAside: number;
}

export const useStorage = create<StorageState>(() => ({
  ready: false,
  trouble: null,
  updateFailed: false,
  notice: null,
  setAside: 0,
}));

export function dismissUpdateFailure(): void {
  useStorage.setState({ updateFailed: false });
}

export function dismissNotice(): void {
  useStorage.setState({ notice: null });
}
