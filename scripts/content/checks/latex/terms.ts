import { isPoint } from '../../expressions/geometry';
import { cos, sin, tan } from '../../expressions/numbers';
import { bindingOf, isCapital, isName, isNumber, isText, spell, type Tokens } from './tokens';
import { angleNamed, arcNamed, pointsOf, Ratio, type Term, toNumber, valueOfName } from './values';

const TRIGONOMETRY: Record<string, (degrees: number) => number> = {
  '\\sin': sin,
  '\\cos': cos,
  '\\tan': tan,
};
const SUFFIXES: Record<string, number> = { '\\%': 0.01, '"万': 1e4, '"亿': 1e8, '°': 1 };
const BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '\\{': '\\}' };
const FACTOR_STARTS: Tokens = ['\\frac', '\\sqrt', '\\pi', '\\angle', '\\overarc'];

export const isFunction = (token: string): boolean => token in TRIGONOMETRY;

const numeric =
  (operation: (a: number, b: number) => number, first: Term, second?: Term): Term =>
  (setting) =>
    operation(toNumber(first(setting)), second ? toNumber(second(setting)) : NaN);

// What a pupil calls meaningless is NaN, of which no relation is true.
const times = (a: number, b: number): number => a * b;
const divide = (a: number, b: number): number => (Math.abs(b) < 1e-13 ? NaN : a / b);
const power = (base: number, exponent: number): number =>
  base === 0 && exponent <= 0 ? NaN : base ** exponent;
function root(index: number, radicand: number): number {
  if (radicand < 0 && radicand > -1e-12) return 0;
  return index % 2 === 1 ? Math.sign(radicand) * Math.abs(radicand) ** (1 / index) : radicand ** (1 / index);
}

/** Reads one side of a relation. Juxtaposition binds tighter than ÷, as in 8a³ ÷ 2a. */
export function parseTerm(tokens: Tokens): Term {
  let at = 0;
  let insideBars = false;
  const accept = (...choices: Tokens): string | undefined =>
    choices.includes(tokens[at]) ? tokens[at++] : undefined;
  const follows = (pattern: RegExp): boolean => pattern.test(tokens.slice(at, at + 7).join(' '));

  function fail(): never {
    const hint = isText(tokens[at]) ? ': list text under "means" or "skip"' : '';
    throw new Error(
      `cannot read ${spell(tokens.slice(at, at + 1)) || 'the end'} in "${spell(tokens)}"${hint}`,
    );
  }

  function ratio(): Term {
    const parts = [total()];
    while (accept(':')) parts.push(total());
    return parts.length === 1
      ? parts[0]
      : (setting) => new Ratio(parts.map((part) => toNumber(part(setting))));
  }

  function total(): Term {
    let term = signed(product);
    while (['+', '-', '\\pm', '\\mp'].includes(tokens[at]))
      term = numeric((a, b) => a + b, term, signed(product));
    return term;
  }

  function signed(operand: () => Term): Term {
    const sign = accept('+', '-', '\\pm', '\\mp');
    if (!sign) return operand();
    const factor: Term = ({ sign: chosen }) => {
      if (sign === '+' || sign === '-') return sign === '+' ? 1 : -1;
      if (!chosen) throw new Error(`"${spell(tokens)}" has two values`);
      return sign === '\\pm' ? chosen : -chosen;
    };
    return numeric(times, factor, operand());
  }

  function product(): Term {
    let term = juxtaposed();
    for (let sign; (sign = accept('\\times', '\\div'));) {
      term = numeric(sign === '\\div' ? divide : times, term, signed(juxtaposed));
    }
    return term;
  }

  function startsFactor(token: string = ''): boolean {
    if (token === '|') return !insideBars;
    return /^[@#]/.test(token) || token in BRACKETS || isFunction(token) || FACTOR_STARTS.includes(token);
  }

  function juxtaposed(): Term {
    let term = raised();
    // A number may follow a bracket or a piece, as in (n−2)180°, but never another number.
    while (startsFactor(tokens[at]) || (isNumber(tokens[at]) && /^[)#]/.test(tokens[at - 1]))) {
      term = numeric(times, term, raised());
    }
    return term;
  }

  function raised(): Term {
    let term = atom();
    for (let sign; (sign = accept('^', ...Object.keys(SUFFIXES)));) {
      const scale = SUFFIXES[sign];
      term = sign === '^' ? numeric(power, term, atom()) : numeric((value) => value * scale, term);
    }
    return term;
  }

  function number(): number {
    const value = Number(tokens[at++]);
    if (Number.isInteger(value) && follows(/^\\frac \{ \d+ \} \{ \d+ \}/)) {
      at += 7;
      return value + Number(tokens[at - 5]) / Number(tokens[at - 2]);
    }
    if (!follows(/^(° [\d.]+ )?'/)) return value;
    const parts = accept('°') ? 1 : accept("'") && accept("'") ? 3600 : 60;
    return value / parts + (follows(/^[\d.]+ '/) ? number() : 0);
  }

  function capitals(): Tokens {
    const start = at;
    while (isCapital(tokens[at])) at++;
    return at > start ? tokens.slice(start, at) : fail();
  }

  function enclosed(closer: string): Term {
    const outer = insideBars;
    insideBars = closer === '|';
    const parts = [ratio()];
    while (closer === ')' && accept(',')) parts.push(ratio());
    if (!accept(closer)) fail();
    insideBars = outer;
    return parts.length === 1 ? parts[0] : (setting) => parts.map((part) => toNumber(part(setting)));
  }

  function angle(): Term {
    if (tokens[at]?.startsWith('#')) return atom();
    if (!isName(tokens[at])) throw new Error(`list \\angle ${tokens[at]} under "means"`);
    const names = isCapital(tokens[at]) ? capitals() : [tokens[at++]];
    return (setting) => angleNamed(names, setting);
  }

  function trigonometric(name: string): Term {
    const exponent: Term = accept('^') ? atom() : () => 1;
    const hasMultiple = follows(/^\d+ @/);
    let argument = isCapital(tokens[at]) ? angle() : tokens[at] === '(' ? atom() : raised();
    if (hasMultiple) argument = numeric(times, argument, raised());
    return numeric(power, numeric(TRIGONOMETRY[name], argument), exponent);
  }

  function named(): Term {
    const names =
      isCapital(tokens[at]) && isCapital(tokens[at + 1]) ? [tokens[at++], tokens[at++]] : [tokens[at++]];
    const factors = names.map(
      (name): Term =>
        (setting) =>
          valueOfName(name, setting),
    );
    if (names.length === 1) return factors[0];
    return (setting) =>
      names.some((name) => isPoint(setting.names[bindingOf(name)]))
        ? pointsOf(names, setting)
        : numeric(times, factors[0], factors[1])(setting);
  }

  function atom(): Term {
    const token = tokens[at] ?? fail();
    if (isNumber(token)) {
      const value = number();
      return () => value;
    }
    if (/^[@#]/.test(token)) return named();
    at++;
    if (token in BRACKETS) return enclosed(BRACKETS[token]);
    if (isFunction(token)) return trigonometric(token);
    if (token === '|') return numeric(Math.abs, enclosed('|'));
    if (token === '\\pi') return () => Math.PI;
    if (token === '\\frac') return numeric(divide, atom(), atom());
    if (token === '\\sqrt') return numeric(root, tokens[at] === '[' ? atom() : () => 2, atom());
    if (token === '\\angle') return angle();
    if (token === '\\triangle' || token === '\\parallelogram') {
      const names = capitals();
      return (setting) => pointsOf(names, setting);
    }
    if (token === '\\overarc' && accept('{')) {
      const names = capitals();
      return accept('}') ? (setting) => arcNamed(names, setting) : fail();
    }
    at--;
    return fail();
  }

  const term = ratio();
  return at === tokens.length ? term : fail();
}
