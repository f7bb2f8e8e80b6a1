import type { RichText, Typeset, Typesetting } from '../../Types';
import { spansOf } from './richText';

/** The maths face has small letters, so it is drawn a little larger than the words around it. */
export const MATHS_SCALE = 1.1;

/** Lengths are in ems of the prose. `gap` is the space before a run. */
export type Run = { gap: number; width: number } & (
  | { kind: 'words'; text: string }
  /** Maths that was not typeset. */
  | { kind: 'source'; text: string }
  /** Only the first piece of some maths has its `latex`. `key` does not depend on where lines break. */
  | { kind: 'maths'; key: string; piece: Typeset; latex?: string }
);

const SPACE = 0.25;
/** A Latin word or a number stays whole; a line may break beside any other character. */
const WORD = /\s*(?:[a-zA-Z\d.]+|\S)/gu;
const CLOSING = /^[，。、；：？！）》”’】…—,.;:?!)\]%°℃]/;
const OPENING = /[（《“‘【([]$/;
/** These have room enough in their own square. */
const ROOMY = /[，。、；：？！（）《》【】“‘(]/;

/** Chinese characters are square in every font. Latin ones are taken at their widest. */
function widthOf(text: string): number {
  let width = 0;
  for (const character of text)
    width +=
      character > '~' ? 1 : /[A-Zmw%]/.test(character) ? 0.85 : /[fijlrt.,:]/.test(character) ? 0.4 : 0.62;
  return width;
}

function runsOf(paragraph: string, inline: Typesetting['inline'], key: number): Run[] {
  return spansOf(paragraph).flatMap(({ isMaths, text }, spanIndex, spans): Run[] => {
    if (!isMaths) {
      return (text.match(WORD) ?? []).map((spaced, index) => {
        const word = spaced.trimStart();
        const isSpaced = index === 0 ? !ROOMY.test(word) && !CLOSING.test(word) : word !== spaced;
        return { kind: 'words', text: word, width: widthOf(word), gap: isSpaced ? SPACE : 0 };
      });
    }
    const gap = ROOMY.test(spans[spanIndex - 1]?.text.trimEnd().at(-1) ?? '') ? 0 : SPACE;
    if (!Object.hasOwn(inline, text)) return [{ kind: 'source', text, width: widthOf(text), gap }];
    return inline[text].map((piece, index) => ({
      kind: 'maths',
      key: `${key}.${spanIndex}.${index}`,
      piece,
      latex: index === 0 ? text : undefined,
      width: (piece.box[0] * MATHS_SCALE) / 1000,
      gap: index === 0 ? gap : 0,
    }));
  });
}

/** Groups that a line never breaks: closing punctuation stays with what it follows, opening with what follows it. */
function clustersOf(runs: Run[]): Run[][] {
  const clusters: Run[][] = [];
  runs.forEach((run, index) => {
    const before = runs[index - 1];
    const closes = run.kind === 'words' && CLOSING.test(run.text);
    const isOpened = before?.kind === 'words' && OPENING.test(before.text);
    if (before && (closes || isOpened)) clusters.at(-1)!.push(run);
    else clusters.push([run]);
  });
  return clusters;
}

const lengthOf = (runs: Run[]): number => runs.reduce((sum, run) => sum + run.gap + run.width, 0);

/** A cluster at the start of a line, its maths shrunk if it is wider than the line. */
function opening([first, ...rest]: Run[], width: number): Run[] {
  const runs = [{ ...first, gap: 0 }, ...rest];
  const mathsWidth = runs.reduce((sum, run) => sum + (run.kind === 'maths' ? run.width : 0), 0);
  const scale = Math.min(1, Math.max(0.2, 1 - (lengthOf(runs) - width) / mathsWidth));
  return runs.map((run) => (run.kind === 'maths' ? { ...run, width: run.width * scale } : run));
}

function joinWords(line: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of line) {
    const last = joined.at(-1);
    if (last?.kind !== 'words' || run.kind !== 'words') joined.push({ ...run });
    else
      Object.assign(last, {
        text: last.text + (run.gap ? ' ' : '') + run.text,
        width: last.width + lengthOf([run]),
      });
  }
  return joined;
}

/**
 * Breaks prose into paragraphs of lines no wider than `width` ems. A platform's own text layout will not do:
 * it stands an inline view on the baseline with no room below, so fractions overlap the next line.
 */
export function layOutProse(text: RichText, inline: Typesetting['inline'], width: number): Run[][][] {
  const paragraphs = text.split('\n').filter((paragraph) => paragraph.trim());
  return paragraphs.map((paragraph, index) => {
    const lines: Run[][] = [];
    for (const cluster of clustersOf(runsOf(paragraph, inline, index))) {
      const line = lines.at(-1);
      if (line && lengthOf(line) + lengthOf(cluster) <= width) line.push(...cluster);
      else lines.push(opening(cluster, width));
    }
    return lines.map(joinWords);
  });
}
