import { type ReactElement, useMemo } from 'react';

interface Props {
  link: GraphLink;
}

/** Opens a lesson's graph as a scratch copy. */
export default function GraphLinkCard({ link }: Props): ReactElement {
  const stack = useStack();
  const { address, graph } = useMemo(() => {
    const to = addressOf(link);
    return { address: to, graph: linkedOpening(presetById(to.presetId) ?? null, to)?.graph ?? null };
  }, [link]);
  return (
    <LinkCard
      title={readingStrings.tryOnGraph}
      leading={<GraphThumbnail graph={graph} size={54} />}
      onPress={() => stack.push('Graph', address)}
    />
  );
}
