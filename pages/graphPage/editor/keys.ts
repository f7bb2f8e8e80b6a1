import { ERASE, LEFT, RIGHT, SQUARE } from '../../../utils/maths/typing/pressKey';

export const CONFIRM = '↵';
const SHIFT = '⇧';
const MORE = 'sin△';

export type Layer = 'main' | 'letters' | 'capitals' | 'more';

const grid = (...rows: string[]): string[][] => rows.map((row) => row.split(' '));
const alphabet = (change: (letters: string) => string): string[][] =>
  grid(
    ...['a b c d e f', 'g h i j k l', 'm n o p q r', 's t u v w x'].map(change),
    `123 ${SHIFT} ${change('y z')} ${ERASE} ${CONFIRM}`,
  );

/** The first key is the graph's variable. */
export function layerKeys(layer: Layer, x: string): string[][] {
  if (layer === 'letters') return alphabet((letters) => letters);
  if (layer === 'capitals') return alphabet((letters) => letters.toUpperCase());
  if (layer === 'more')
    return grid(
      `sin cos tan π ^ ${ERASE}`,
      '≥ > × % ; △',
      'A B C D E F',
      'M N O P Q S',
      `abc 123 ( ${LEFT} ${RIGHT} ${CONFIRM}`,
    );
  return grid(
    `${x} y 7 8 9 ${ERASE}`,
    '( ) 4 5 6 /',
    `${SQUARE} √ 1 2 3 −`,
    '≤ < 0 . = +',
    `abc ${MORE} , ${LEFT} ${RIGHT} ${CONFIRM}`,
  );
}

/** The layer that a key opens, if it is one that types nothing. */
export function layerOpenedBy(key: string, layer: Layer): Layer | undefined {
  const opened: Record<string, Layer> = {
    abc: 'letters',
    123: 'main',
    [MORE]: 'more',
    [SHIFT]: layer === 'capitals' ? 'letters' : 'capitals',
  };
  return opened[key];
}

/** One key from another layer is usually followed by a number or a sign. Only points' names come in runs. */
export function layerAfter(key: string, layer: Layer, text: string): Layer {
  const isNaming = /(?:^|;)△[A-Z]{0,2}$/.test(text) || (layer === 'more' && /^[A-R;]$/.test(key));
  return isNaming || [ERASE, LEFT, RIGHT].includes(key) ? layer : 'main';
}

export const numberKeys = (extra: string): string[][] =>
  [`789${ERASE}`, '456/', '123−', `0.${extra}+`].map((row) => [...row]);
