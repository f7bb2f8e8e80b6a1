import { inOwnLetters } from '../graph/equations';
import { maths, type Sentence } from '../notation/notation';
import type { Feature } from './types';

export function sentenceInOwnLetters(sentence: Sentence, variable: string, name: string): Sentence {
  return sentence.replace(/\$(.*?)\$/g, (_, notation: string) =>
    maths(inOwnLetters(notation, variable, name)),
  );
}

/** A row that was worked out in x and y, in the pupil's letters. */
export function featureInOwnLetters(feature: Feature, variable: string, name: string): Feature {
  const own = (sentence: Sentence): Sentence => sentenceInOwnLetters(sentence, variable, name);
  return {
    ...feature,
    heading: feature.heading.replace(/\b[xy]\b/g, (letter) => inOwnLetters(letter, variable, name)),
    lines: feature.lines.map(own),
    readings: feature.readings?.map(({ how, shows }) => ({ how: own(how), shows })),
    note: feature.note && own(feature.note),
  };
}
