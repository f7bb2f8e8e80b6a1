import type { FigureShape } from '../../Types';
import { colours } from '../theme';

interface ShapeLook {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** SVG attributes for each style of shape, shared by the app and the contact sheets. */
export const figureStyles: Record<FigureShape['style'], ShapeLook> = {
  line: { fill: 'none', stroke: colours.ink, strokeWidth: 1.4 },
  thin: { fill: 'none', stroke: colours.muted, strokeWidth: 0.8 },
  dashed: { fill: 'none', stroke: colours.ink, strokeWidth: 1.1, strokeDasharray: '4 4' },
  accent: { fill: 'none', stroke: colours.primary, strokeWidth: 2 },
  mark: { fill: 'none', stroke: colours.primary, strokeWidth: 1.1 },
  dot: { fill: colours.ink },
  hollow: { fill: colours.card, stroke: colours.ink, strokeWidth: 1.2 },
  shade: { fill: colours.pale, fillOpacity: 0.7 },
};
