import type { Diagram } from './diagram';
import { equationOf } from './equations';
import type { Fact } from './ledger';
import type { Scene } from './statements';
import { Slip, type Story } from './story';
import { ABOUT_MOTION } from './wording';

const SHAPE_SIGNS = ['\\parallel', '\\perp', '\\cong', '\\backsim'];

/**
 * Throws at the first statement that is untrue of the figure. A part or a case whose condition the figure does
 * not meet is another position, and is passed over.
 */
export function checkAgainstFigure(story: Story, diagram: Diagram): void {
  let shown: Fact[] = [];
  const elsewhere = new Set<Scene | number | undefined>();
  for (const now of story.statements) {
    const { part, scene, isGiven } = now;
    const declared = story.declaredBy(now);
    shown = shown.filter(
      ({ source, equation }) =>
        (!source.part || source.part === part) &&
        (!source.scene || source.scene === scene || source.isGiven) &&
        !equation.symbols.some((symbol) => declared.includes(symbol)),
    );
    if (scene?.isInWords && !isGiven && story.problem) elsewhere.add(scene);
    if (now.options.length !== 1 || now.isDenied) continue;
    for (const link of now.options[0]) {
      if (elsewhere.has(part) || elsewhere.has(scene)) break;
      const equation = link.sign === '=' ? equationOf(link.left, link.right) : undefined;
      if (
        equation
          ? !equation.symbols.length || story.isRunning(equation.symbols)
          : !SHAPE_SIGNS.includes(link.sign)
      )
        continue;
      if (
        equation ? diagram.allows([...shown.map((fact) => fact.equation), equation]) : diagram.shows(link)
      ) {
        if (equation) shown.push({ equation, source: now });
        continue;
      }
      const movesPoint = equation && !diagram.measures(equation) && story.says(ABOUT_MOTION);
      if (now.isSupposed && !isGiven) elsewhere.add(scene);
      else if (
        movesPoint ||
        (isGiven && part) ||
        (!story.problem && now.before.includes('已知')) ||
        story.isAssumed(now)
      )
        elsewhere.add(part);
      else throw new Slip(now, link, 'is not so in the figure');
    }
  }
}
