export const colours = {
  /** Text, and anything behind white text: the lighter blues reach only 3 : 1 against white. */
  primary: '#176ac4',
  blue: '#4393e9',
  sky: '#43a1e9',
  cell: '#87b1f1',
  pale: '#bde0fe',
  tint: '#e3f0fe',
  ground: '#f3f6fb',
  card: '#ffffff',
  chip: '#edf1f7',
  track: '#d9d9d9',
  divider: '#dfe5ee',
  ink: '#1c2430',
  muted: '#566377',
  red: '#db2339',
  redInk: '#b81c30',
  redTint: '#fdecee',
  green: '#15703f',
  greenTint: '#e6f5ec',
  yellow: '#f9c74f',
  scrim: 'rgba(28, 36, 48, 0.45)',
} as const;

export const plotColours = {
  grid: '#e6ebf2',
  /** For a grid that is one device pixel wide. */
  hairline: '#c8d1de',
  axis: '#55606f',
  /** One for each function, in order. */
  functions: [colours.primary, '#b45309', '#0f766e', '#7c3aed'],
  shade: colours.yellow,
  ghost: '#8b97a8',
  guide: '#0f766e',
  point: '#364152',
  vertex: colours.red,
  /** One for each slider, in order. */
  coefficients: ['#b45309', '#0f766e', '#7c3aed', '#be185d'],
} as const;

export { FUNCTION_DASHES } from './maths/scene/dashes';

export const gradients = {
  sky: [colours.pale, colours.ground],
  tile: [colours.primary, colours.primary, colours.sky],
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { chip: 10, row: 15, sheet: 20, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** On a tablet, pages keep to a column that is easy to read. */
export const COLUMN_WIDTH = 680;
/** On a phone narrower than this, pictures shrink to leave room for the words beside them. */
export const NARROW_WIDTH = 360;

export const pagePadding = {
  paddingHorizontal: space.l,
  paddingTop: space.xs,
  paddingBottom: space.l,
} as const;

export const typography = {
  display: { fontSize: 26, fontWeight: '700', color: colours.ink },
  title: { fontSize: 20, fontWeight: '700', color: colours.ink },
  heading: { fontSize: 16, fontWeight: '700', color: colours.ink },
  body: { fontSize: 16, color: colours.ink },
  small: { fontSize: 14, color: colours.ink },
  caption: { fontSize: 13, color: colours.muted },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(28, 36, 48, 0.14)' },
  floating: { boxShadow: '0 2px 6px rgba(28, 36, 48, 0.25)' },
} as const;

export const pressedStyle = { opacity: 0.6 } as const;
