import { type NodePath, parseSync, transformSync, traverse } from '@babel/core';

/** What the UI runtime has without it being copied there. */
const UI_GLOBALS = new Set(
  (
    'Array BigInt Boolean Date Error Infinity JSON Map Math NaN Number Object RangeError RegExp Set String Symbol ' +
    'Float32Array Float64Array Int32Array Uint8Array isFinite isNaN parseFloat parseInt undefined arguments ' +
    'console global globalThis performance requestAnimationFrame _WORKLET'
  ).split(' '),
);

/** The source text that a phone evaluates for each worklet of a file. */
function workletTexts(filename: string, source: string): string[] {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: true };
  const { ast } = transformSync(source, { filename, caller, ast: true, code: false })!;
  const texts: string[] = [];
  traverse(ast!, {
    VariableDeclarator({ node }: any) {
      if (!/^_worklet_\d+_init_data/.test(node.id.name ?? '')) return;
      texts.push(node.init.properties.find((property: any) => property.key.name === 'code').value.value);
    },
  });
  return texts;
}

/** A callback of `map` and its like is over before the loop moves on. Any other function may be kept. */
function isCalledAtOnce(inner: NodePath): boolean {
  const method = inner.listKey === 'arguments' && (inner.parent as any).callee.property?.name;
  return /^(map|flatMap|filter|find|findIndex|findLast|some|every|forEach|reduce|sort|from|replace)$/.test(
    method || '',
  );
}

function faultsOf(text: string): string[] {
  const faults = new Set<string>();
  const ast = parseSync(`(${text})`, { configFile: false, babelrc: false })!;
  traverse(ast, {
    ReferencedIdentifier(path: any) {
      const { name } = path.node;
      if (name.endsWith('__classFactory'))
        return void faults.add(`makes an instance of ${name.split('__')[0]}`);
      const binding = path.scope.getBinding(name);
      const owner = binding?.scope.getFunctionParent()?.path;
      // The closure is unpacked in the body, which a default parameter cannot see.
      const isTooEarly =
        binding?.kind !== 'param' &&
        path.find((part: any) => part.listKey === 'params' && part.parentPath === owner);
      if (binding ? isTooEarly : !UI_GLOBALS.has(name)) faults.add(`cannot see ${name}`);
      if (binding?.kind !== 'let' && binding?.kind !== 'const') return;
      const isInLoop = binding.path.find((part: NodePath) => part.isLoop() || part.isFunction())?.isLoop();
      const keeper = path.find(
        (part: NodePath) => part === owner || (part.isFunction() && !isCalledAtOnce(part)),
      );
      if (isInLoop && keeper !== owner) faults.add(`keeps a function that uses the loop's ${name}`);
    },
  });
  const name = /^function (\w+)/.exec(text)?.[1];
  return [...faults].map((fault) => `${name} ${fault}`);
}

/** Finds, without running anything, what works on the web and in Jest but fails on a phone's UI runtime. */
export function scanWorklets(filename: string, source: string): { count: number; faults: string[] } {
  const texts = workletTexts(filename, source);
  return { count: texts.length, faults: texts.flatMap(faultsOf) };
}
