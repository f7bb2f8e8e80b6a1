import { type AbstractMmlTokenNode, type MmlNode, TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

function textOf(node: MmlNode | undefined): string {
  return node?.isToken ? (node as AbstractMmlTokenNode).getText() : '';
}

/** TeX shrinks the fractions of systems and tables, which a phone's screen cannot afford. */
function enlargeTable(table: MmlNode): void {
  table.attributes.set('displaystyle', true);
  if (table.findNodes('mfrac').length === 0) return;
  const [beside] = String(table.attributes.get('framespacing')).split(' ');
  table.attributes.set('rowspacing', '0.5em');
  table.attributes.set('framespacing', `${beside} 0.25em`);
}

/** TeX takes a bar for an operand, and so spaces the sign of |-3| as a subtraction. */
function pairBars(row: MmlNode[]): void {
  let depth = 0;
  row.forEach((child, index) => {
    const bar = child.isKind('msubsup') || child.isKind('msup') ? child.childNodes[0] : child;
    if (textOf(bar) !== '|') return;
    const before = row[index - 1];
    const opens = depth === 0 || /[+−(]/.test(textOf(before)) || before.texClass === TEXCLASS.OPEN;
    depth += opens ? 1 : -1;
    bar.texClass = opens ? TEXCLASS.OPEN : TEXCLASS.CLOSE;
    bar.setProperty('texClass', bar.texClass);
  });
}

export function applySchoolStyle(node: MmlNode): void {
  if (node.isKind('mtable')) enlargeTable(node);
  if (node.isKind('mrow') || node.isInferred) pairBars(node.childNodes);
  if (textOf(node) === '℃') node.attributes.set('mathvariant', 'normal');
}
