'worklet';

/**
 * Maths as it is spoken and copied, such as `x² − √5`, with two additions: `{1|3}` is a stacked fraction,
 * and a tone mark colours what follows it. Fractions do not nest.
 */
export type Notation = string;

/** Tone 0 is plain ink, and tone n is the colour of the nth slider. */
export const FIRST_TONE_MARK = 0xe000;
export const MINUS = '−';

export function toned(text: Notation, tone: number): Notation {
  if (tone === 0 || text === '') return text;
  return String.fromCharCode(FIRST_TONE_MARK + tone) + text + String.fromCharCode(FIRST_TONE_MARK);
}

export function fraction(top: Notation, bottom: Notation): Notation {
  return `{${top}|${bottom}}`;
}

export function untoned(notation: Notation): Notation {
  return notation.replace(/[\ue000-\ue00f]/g, '');
}

/** One line of text, with the brackets that a flat fraction needs. */
export function plain(notation: Notation): string {
  return untoned(notation).replace(
    /\{(.*?)\|(.*?)\}(?=([a-z(]?))/g,
    (_, top: string, bottom: string, next: string) => {
      const flat = `${top.includes(' ') ? `(${top})` : top}/${/^(\d+|.)$/.test(bottom) ? bottom : `(${bottom})`}`;
      return next ? `(${flat})` : flat;
    },
  );
}

/** Words with notation between dollar signs. */
export type Sentence = string;

export function maths(notation: Notation): Sentence {
  return `$${notation}$`;
}

export function plainSentence(sentence: Sentence): string {
  return sentence.replace(/\$(.*?)\$/g, (_, notation: string) => plain(notation));
}
