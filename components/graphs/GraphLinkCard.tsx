import { type ReactElement, useMemo } from 'react';

import type { GraphLink } from '../../Types';
import { presetById } from '../../utils/graphs/graphSetup';
import { addressOf, linkedOpening } from '../../utils/graphs/links';
import { useOfferOfGraph } from '../../utils/screen/graphOffer';
import { useStack } from '../../utils/screen/navigation';
import LinkCard from '../cards/LinkCard';
import GraphThumbnail from './GraphThumbnail';

interface Props {
  title: string;
  link: GraphLink;
}

/** Opens a lesson's graph as a scratch copy. */
export default function GraphLinkCard({ title, link }: Props): ReactElement {
  const stack = useStack();
  useOfferOfGraph();
  const { address, graph } = useMemo(() => {
    const to = addressOf(link);
    return { address: to, graph: linkedOpening(presetById(to.presetId) ?? null, to)?.graph ?? null };
  }, [link]);
  return (
    <LinkCard
      title={title}
      leading={<GraphThumbnail graph={graph} size={54} />}
      onPress={() => stack.push('Graph', address)}
    />
  );
}
