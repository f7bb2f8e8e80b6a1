import { format } from 'node:util';

/** @react-navigation/stack reads InteractionManager when it is imported. */
const LIBRARY_WARNING =
  "InteractionManager has been deprecated and will be removed in a future release. Please refactor long tasks into smaller ones, and  use 'requestIdleCallback' instead.";

const warnings = [];

// Collected, not thrown: React and the app's error boundaries would catch a throw.
for (const level of ['warn', 'error']) {
  console[level] = (...parts) => void (parts[0] !== LIBRARY_WARNING && warnings.push(format(...parts)));
}

afterEach(() => expect(warnings.splice(0)).toEqual([]));
