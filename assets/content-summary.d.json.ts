import type { ContentSummary } from '../Types';

declare const summary: ContentSummary;
export default summary;
