'worklet';

/**
 * Maths as it is spoken and copied, such as `x² − √5`, with three additions: `{1|3}` is a stacked fraction,
 * a tone mark colours what follows it, and two marks enclose a subscript. Fractions do not nest.
 */
export type Notation = string;

/** Tone 0 is plain ink, and tone n is the colour of the nth slider. */
export const FIRST_TONE_MARK = 0xe000;
export const LAST_TONE_MARK = 0xe004;
export const SUBSCRIPT_START = '\ue010';
export const SUBSCRIPT_END = '\ue011';
export const MINUS = '−';

export function toned(text: Notation, tone: number): Notation {
  if (tone === 0 || text === '') return text;
  return String.fromCharCode(FIRST_TONE_MARK + tone) + text + String.fromCharCode(FIRST_TONE_MARK);
}

export function fraction(top: Notation, bottom: Notation): Notation {
  return `{${top}|${bottom}}`;
}

/** Small and lowered, as the triangle's name after the S of its area. */
export function subscript(text: Notation): Notation {
  return SUBSCRIPT_START + text + SUBSCRIPT_END;
}

export function untoned(notation: Notation): Notation {
  return notation.replace(/[\ue000-\ue00f]/g, '');
}

/** One line of text, with the brackets that a flat fraction needs. */
export function plain(notation: Notation): string {
  return notation
    .replace(/[\ue000-\ue011]/g, '')
    .replace(/\{(.*?)\|(.*?)\}(?=([a-zA-Zπωφ√(²]?))/g, (_, top: string, bottom: string, next: string) => {
      const flat = `${top.includes(' ') ? `(${top})` : top}/${/^(\d+|.)$/.test(bottom) ? bottom : `(${bottom})`}`;
      return next ? `(${flat})` : flat;
    });
}

/** Words with notation between dollar signs. */
export type Sentence = string;

export function maths(notation: Notation): Sentence {
  return `$${notation}$`;
}

export function plainSentence(sentence: Sentence): string {
  return sentence.replace(/\$(.*?)\$/g, (_, notation: string) => plain(notation));
}
