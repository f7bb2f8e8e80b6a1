import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import Card from '../components/cards/Card';
import GraphThumbnail from '../components/graphs/GraphThumbnail';
import Icon from '../components/controls/Icon';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import SentenceView from '../components/typeset/SentenceView';
import TagBadge from '../components/cards/TagBadge';
import { contentSummary } from '../utils/content/bundledContent';
import { familyOf } from '../utils/maths/families';
import { maths } from '../utils/maths/notation/notation';
import type { PageProps } from '../utils/screen/navigation';
import { graphStrings } from '../utils/strings/graph';
import { colours, NARROW_WIDTH, space, typography } from '../utils/theme';

const THUMBNAIL_VIEW = { xMin: -4.5, xMax: 4.5, yMin: -4.5, yMax: 4.5 };

export default function GraphsPage({ navigation }: PageProps<'Graphs'>): ReactElement {
  const pictureSize = useWindowDimensions().width < NARROW_WIDTH ? 52 : 68;
  return (
    <PageFrame title={graphStrings.title}>
      <PageScroll>
        {contentSummary.presets.map((preset) => (
          <Card
            key={preset.id}
            style={styles.card}
            onPress={() => navigation.navigate('Graph', { presetId: preset.id })}
          >
            <GraphThumbnail
              curve={{ presetId: preset.id, paramValues: {} }}
              viewport={THUMBNAIL_VIEW}
              size={pictureSize}
            />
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
  words: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
