import type { ContentBundle, Figure, Outlines } from '../../Types';
import { figureStyles } from '../../utils/content/figureStyles';
import { readSvg } from '../../utils/typeset/renderedSvg';
import { typesetLayers } from '../../utils/typeset/typesetLayers';

export const SHEET_SIZE = 1400;
/** A phone shows about this many thousandths of an em at full size. */
const PHONE_WIDTH = 18_000;

function figureSvg({ width, height, shapes, labels, labelSize }: Figure, outlines: Outlines): string {
  const drawn = shapes.map(({ path, style }) => {
    const attributes = Object.entries(figureStyles[style]).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path d="${path}" ${attributes.join(' ')}/>`;
  });
  const lettering = typesetLayers(labels, outlines).map(
    ({ scale, path }) => `<path d="${path}" transform="scale(${(scale * labelSize) / 1000})"/>`,
  );
  const size = `width="${width}" height="${height}"`;
  return `<svg ${size} stroke-linecap="round" stroke-linejoin="round">${[...drawn, ...lettering].join('')}</svg>`;
}

/** One captioned cell for each formula, and for each other figure. */
export function sheetCells({ points, formulas, mistakes, typesetting }: ContentBundle): string[] {
  const draw = (figure?: Figure): string => (figure ? figureSvg(figure, typesetting.outlines) : '');
  const cell = (caption: string, body: string): string[] =>
    body ? [`<figure><figcaption>${caption}</figcaption>${body}</figure>`] : [];
  return [
    ...formulas.flatMap(({ id, renderedSvg, figure }) => {
      const width = readSvg(renderedSvg)?.box[0] ?? 0;
      const warning = width > PHONE_WIDTH ? ' <b>too wide for a phone</b>' : '';
      const sized = renderedSvg.replace('<svg', `<svg width="${width / 50}" overflow="visible"`);
      return cell(`formula ${id}${warning}`, sized + draw(figure));
    }),
    ...points.flatMap(({ id, figure, exampleFigure, examFigure }) => [
      ...cell(`point ${id}`, draw(figure)),
      ...cell(`point ${id}: example`, draw(exampleFigure)),
      ...cell(`point ${id}: exam example`, draw(examFigure)),
    ]),
    ...mistakes.flatMap(({ id, figure, solutionFigure }) => [
      ...cell(`mistake ${id}`, draw(figure)),
      ...cell(`mistake ${id}: solution`, draw(solutionFigure)),
    ]),
  ];
}

export function sheetHtml(cells: string[], outlines: Outlines): string {
  const shared = Object.entries(outlines).map(([index, path]) => `<path id="g${index}" d="M0 0${path}"/>`);
  return `<!doctype html><style>
    body { margin: 0; display: flex; flex-wrap: wrap; font: 13px sans-serif; }
    figure { margin: 0; padding: 8px; flex: auto; display: grid; gap: 6px; place-content: start center;
      justify-items: center; outline: 1px solid #ddd; }
    figcaption { color: #176ac4; } b { color: #db2339; }
  </style><svg style="display: none">${shared.join('')}</svg>${cells.join('')}`;
}
