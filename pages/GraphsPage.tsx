import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import Card from '../components/cards/Card';
import LinkCard from '../components/cards/LinkCard';
import GraphThumbnail from '../components/graphs/GraphThumbnail';
import Icon from '../components/controls/Icon';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import SentenceView from '../components/typeset/SentenceView';
import TagBadge from '../components/cards/TagBadge';
import { contentSummary } from '../utils/content/bundledContent';
import { familyOf } from '../utils/maths/families';
import { graphOf } from '../utils/maths/graph/graph';
import { defaultCurve } from '../utils/maths/graph/presets';
import { maths } from '../utils/maths/notation/notation';
import { cameraOf } from '../utils/maths/view/camera';
import { useOfferOfGraph } from '../utils/screen/graphOffer';
import type { PageProps } from '../utils/screen/navigation';
import { editorStrings } from '../utils/strings/editor';
import { graphStrings } from '../utils/strings/graph';
import { colours, NARROW_WIDTH, radius, space, typography } from '../utils/theme';

const THUMBNAIL_VIEW = { xMin: -4.5, xMax: 4.5, yMin: -4.5, yMax: 4.5 };
const FAMILIES = contentSummary.presets.map((preset) => ({
  preset,
  graph: graphOf(defaultCurve(preset)),
  camera: cameraOf(THUMBNAIL_VIEW, familyOf(preset).angular),
}));
const STARTS = [
  {
    start: 'type',
    icon: 'pencil-outline',
    title: editorStrings.typeEquation,
    caption: editorStrings.typeEquationHint,
  },
  {
    start: 'points',
    icon: 'vector-polyline',
    title: editorStrings.throughPoints,
    caption: editorStrings.throughPointsHint,
  },
] as const;

export default function GraphsPage({ navigation }: PageProps<'Graphs'>): ReactElement {
  useOfferOfGraph();
  const pictureSize = useWindowDimensions().width < NARROW_WIDTH ? 52 : 68;
  return (
    <PageFrame title={graphStrings.title}>
      <PageScroll>
        {STARTS.map(({ start, icon, title, caption }) => (
          <LinkCard
            key={start}
            title={title}
            caption={caption}
            leading={
              <View style={styles.icon}>
                <Icon name={icon} colour={colours.card} />
              </View>
            }
            onPress={() => navigation.navigate('Graph', { start })}
          />
        ))}
        {FAMILIES.map(({ preset, graph, camera }) => (
          <Card
            key={preset.id}
            style={styles.card}
            onPress={() => navigation.navigate('Graph', { presetId: preset.id })}
          >
            <GraphThumbnail graph={graph} camera={camera} size={pictureSize} />
            <View style={styles.words}>
              <View style={styles.name}>
                <Text style={typography.heading}>{graphStrings.families[preset.family]}</Text>
                {preset.tag && <TagBadge tag={preset.tag} />}
              </View>
              <SentenceView sentence={maths(`y = ${familyOf(preset).template}`)} size={16} />
            </View>
            <Icon name="chevron-right" size={20} colour={colours.muted} />
          </Card>
        ))}
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.s },
  icon: { padding: 10, borderRadius: radius.chip, backgroundColor: colours.primary },
  words: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
