import { NAME_MARK, WRONG_MARK } from './documents';
import { normalise, NORMALISED_UNIT } from './normalise';
import { hasTerm, type Query } from './query';

export interface Stretch {
  text: string;
  isMatch: boolean;
}

/** In characters: how much a snippet shows before its match, and in all. */
const LEAD_IN = 12;
const SNIPPET_LENGTH = 64;

/** The whole phrase where a line has it, so that `y = x` does not light up every x. */
function spellingsIn(normalised: string, { phrase, terms }: Query): string[] {
  return hasTerm(normalised, phrase) ? phrase : terms.flat();
}

/** Splits a line into what the query matches and what it does not, keeping the line's own spelling. */
export function highlight(line: string, query: Query): Stretch[] {
  const units = line.match(NORMALISED_UNIT) ?? [];
  const normalised = normalise(line);
  /** For each character of `normalised`, the unit that it came from. */
  const origins: number[] = [];
  units.forEach((unit, index) => {
    const keptSpace = /\s/.test(unit) && normalised[origins.length] === ' ';
    origins.push(...Array<number>(keptSpace ? 1 : normalise(unit).length).fill(index));
  });
  const matched = units.map(() => false);
  for (const spelling of spellingsIn(normalised, query)) {
    for (let at = normalised.indexOf(spelling); at >= 0; at = normalised.indexOf(spelling, at + 1)) {
      matched.fill(true, origins[at], origins[at + spelling.length - 1] + 1);
    }
  }
  const stretches: Stretch[] = [];
  units.forEach((text, index) => {
    // An accent, such as the bar of a mean, stays with its letter.
    const joins = index > 0 && (matched[index] === stretches.at(-1)!.isMatch || /[\u0300-\u036f]/.test(text));
    if (joins) stretches.at(-1)!.text += text;
    else stretches.push({ text, isMatch: matched[index] });
  });
  return stretches;
}

/** The line that best explains a hit: the lead if the title has said it all, or after the name that matches. */
function bestLine(title: string, lines: string[], { phrase, terms }: Query): string {
  const wanted = terms.filter((term) => !hasTerm(normalise(title), term));
  if (wanted.length === 0) return lines[0];
  const scores = normalise(lines.join('\n'))
    .split('\n')
    .map((line) => (hasTerm(line, phrase) ? Infinity : wanted.filter((term) => hasTerm(line, term)).length));
  const line = lines[scores.indexOf(Math.max(...scores))];
  return line.startsWith(NAME_MARK) ? `${line.trim()} · ${lines[0]}` : line;
}

/** Cuts at a punctuation mark or before a word where it can, since half a formula says something else. */
function leadIn(before: string): string {
  const mark = before.startsWith(WRONG_MARK) ? WRONG_MARK : '';
  if (before.length <= mark.length + LEAD_IN) return before;
  const lastWord = before
    .slice(0, -LEAD_IN + 1)
    .search(/[\u4e00-\u9fff，。；：、][^\u4e00-\u9fff，。；：、]*$/);
  const start = before.length - lastWord > 2 * LEAD_IN ? before.length - 2 * LEAD_IN : lastWord;
  return start <= mark.length ? before : `${mark}…${before.slice(start).replace(/^[，。；：、]/, '')}`;
}

function shortened(stretches: Stretch[]): Stretch[] {
  let room = SNIPPET_LENGTH;
  return stretches.flatMap(({ text, isMatch }) => {
    if (room < 0) return [];
    const kept = text.length > room ? `${text.slice(0, room)}…` : text;
    room -= text.length;
    return [{ text: kept, isMatch }];
  });
}

export function excerptOf(prose: string, query: Query): { title: Stretch[]; snippet: Stretch[] } {
  const [title, ...lines] = prose.split('\n');
  const stretches = highlight(bestLine(title, lines, query), query);
  if (stretches.length > 1 && !stretches[0].isMatch) stretches[0].text = leadIn(stretches[0].text);
  return { title: highlight(title, query), snippet: shortened(stretches) };
}
