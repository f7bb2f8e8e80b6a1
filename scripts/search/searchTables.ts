import type { ContentBundle, SearchTables } from '../../Types';
import { searchDocuments } from '../../utils/search/documents';
import { LIGHT_WORDS, PARTICLES, QUESTION_WORDS, SYNONYMS } from '../../utils/search/wording';
import { simplifiedForms, syllablesOf } from './characters';
import { termsOf } from './terms';

/** What the app needs to read a query, worked out here so that it ships without dictionaries. */
export function searchTablesOf(bundle: ContentBundle): SearchTables {
  const documents = searchDocuments(bundle);
  const names = documents.map(({ title, names: others }) => `${title}\n${others}`).join('\n');
  const text = documents.map((document) => document.text).join('\n');
  const wording = [...QUESTION_WORDS, ...PARTICLES, ...LIGHT_WORDS, ...SYNONYMS.keys()].join('\n');
  return {
    ...termsOf(names, text),
    syllables: syllablesOf(`${names}\n${wording}`),
    simplified: simplifiedForms(names + text + wording),
  };
}
