import type { ContentBundle } from '../Types';

// With this declaration, tsc does not read the generated file's megabytes.
declare const bundle: ContentBundle;
export default bundle;
