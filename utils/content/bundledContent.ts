import summary from '../../assets/content-summary.json';
import type { ContentBundle, ContentSummary } from '../../Types';

export const contentSummary: ContentSummary = summary;

/** Only an import or a fallback needs the whole bundle, so an ordinary launch never evaluates it. */
export async function loadContentBundle(): Promise<ContentBundle> {
  return (await import('../../assets/content.json')).default;
}
