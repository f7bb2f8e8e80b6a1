import { isCollection, isMap, isPair, isScalar, type Node, parseDocument, type Scalar, visit } from 'yaml';

type Ancestors = readonly unknown[];

/** Fields that hold text even where it looks like a number: 17.10 is not 17.1. */
const TEXT_FIELDS = ['section', 'sections', 'version', 'aliases'];

/** Why a line may not be YAML, as Chinese keyboards and word processors make it. */
const LINE_FAULTS: [RegExp, string][] = [
  [/^ *(- )?[a-z]\w+ ?：/, 'write ": " after a key, not "："'],
  [/^```/, 'a Markdown fence is no part of the file'],
  [/^ *(- )?[a-z]\w+:[^ ]/, 'an ordinary space must follow the ":" of a key'],
  [/^ *[\t\u3000\u00a0]/, 'indent with ordinary spaces'],
  [/^ *(- )?\w+: [[{].*(：|，\s*\S+: )/, 'inside […] and {…} write "," and ": ", not "，" and "："'],
];

const fieldsOf = (ancestors: Ancestors): string[] =>
  ancestors.flatMap((node) => (isPair(node) && isScalar(node.key) ? [String(node.key.value)] : []));

/** Why YAML would read a scalar otherwise than its writer meant it. `after` is the rest of its last line. */
function misreading(node: Scalar, written: string, after: string, ancestors: Ancestors): string | undefined {
  if (node.type === 'BLOCK_LITERAL') {
    return /\n *- /.test(node.source!) ? 'a "- " is indented into the text above it' : undefined;
  }
  if (written.trim().includes('\n') && !fieldsOf(ancestors).includes('check')) {
    return /\n *- /.test(written)
      ? 'the next "- " is indented further than this one, which would join the two'
      : 'this text goes on in the next line, and the lines would be joined: start it with |-';
  }
  if (node.type !== 'PLAIN') return undefined;
  if (/^\s+#/.test(after) && !/^[a-z\d.-]*$/.test(written)) {
    return `" #" starts a comment, which would cut the text after "${written}": put it in single quotes`;
  }
  const holder = ancestors.findLast(isCollection);
  if (!holder?.flow) return undefined;
  // The value of a key may be a sentence, with commas of its own.
  const isValue = isMap(holder) && holder.items.some(({ value }) => value === node);
  return (isValue ? /：/ : /[，：；]/).test(written)
    ? `"${written}" would be one item: inside […] and {…} write "," and ": ", or put it in single quotes`
    : undefined;
}

/** Throws the first fault with its line, where YAML is broken or would silently mean something else. */
export function readYaml(bytes: Uint8Array): unknown {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize().replace(/\r\n?/g, '\n');
  const lines = text.split('\n');

  function refuse(offset: number, cause: string): never {
    const line = text.slice(0, offset).split('\n').length;
    // YAML stumbles a line before or after the one that is at fault.
    for (const near of [line, line + 1, line - 1]) {
      const fault = LINE_FAULTS.find(([pattern]) => pattern.test(lines[near - 1] ?? ''));
      if (fault) throw new Error(`line ${near}: ${fault[1]}`);
    }
    throw new Error(`line ${line}: ${cause}`);
  }

  const document = parseDocument(text, { prettyErrors: false });
  for (const { pos, message } of document.errors) refuse(pos[0], message);
  visit(document, {
    Scalar(_, node, ancestors) {
      const [start, end] = (node as Node).range!;
      const written = text.slice(start, end);
      const cause = misreading(node, written, text.slice(end, end + 200).split('\n')[0], ancestors);
      if (cause) refuse(start, cause);
      const isText = fieldsOf(ancestors).some((field) => TEXT_FIELDS.includes(field));
      if (isText && typeof node.value === 'number') node.value = written;
    },
  });
  return document.toJS();
}
