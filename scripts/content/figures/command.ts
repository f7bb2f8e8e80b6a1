import { type Bindings, evaluate } from '../expressions';
import { isPoint, type Point } from '../expressions/geometry';
import type { Style } from './sheet';

const FLAGS: string[] = ['dashed', 'thin', 'accent', 'shaded', 'hollow', 'numbered', 'plain'];
const WORD = /"[^"]*"|(?:[^\s"(]|\((?:[^()]|\([^()]*\))*\))+/g;

/** One line of `draw`. */
export class Command {
  readonly name: string;
  readonly words: string[];
  readonly quoted?: string;
  private readonly flags: string[];

  constructor(
    readonly text: string,
    readonly names: Bindings,
  ) {
    const [name = '', ...words] = text.match(WORD) ?? [];
    this.name = name;
    this.flags = words.filter((word) => FLAGS.includes(word));
    this.quoted = words.find((word) => word.startsWith('"'))?.slice(1, -1);
    this.words = words.filter((word) => !FLAGS.includes(word) && !word.startsWith('"'));
  }

  has(flag: string): boolean {
    return this.flags.includes(flag);
  }

  stroke(usual: Style = 'line'): Style {
    return (['dashed', 'accent', 'thin'] as const).find((style) => this.has(style)) ?? usual;
  }

  /** The styles of a shape that has an inside. */
  styles(): Style[] {
    return this.has('shaded') ? ['shade', this.stroke()] : [this.stroke()];
  }

  value(index: number): unknown {
    const word = this.words[index];
    if (word === undefined) throw new Error('it needs more arguments');
    return evaluate(word.replace(/^\((.*,.*)\)$/, '[$1]'), this.names);
  }

  point(index: number): Point {
    const value = this.value(index);
    if (!isPoint(value) || !value.every(Number.isFinite))
      throw new Error(`${this.words[index]} is not a point`);
    return value;
  }

  points(fewest: number): Point[] {
    return Array.from({ length: Math.max(fewest, this.words.length) }, (_, i) => this.point(i));
  }

  number(index: number, usual?: number): number {
    const value = index >= this.words.length && usual !== undefined ? usual : this.value(index);
    if (!Number.isFinite(value)) throw new Error(`${this.words[index]} is not a number`);
    return value as number;
  }

  quote(): string {
    if (this.quoted === undefined) throw new Error('it needs text in double quotes');
    return this.quoted;
  }
}
