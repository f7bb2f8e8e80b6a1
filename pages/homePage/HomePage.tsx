import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Card from '../../components/cards/Card';
import Icon from '../../components/controls/Icon';
import PageScroll from '../../components/page/PageScroll';
import ToastRoom from '../../components/page/ToastRoom';
import RoundButton from '../../components/controls/RoundButton';
import type { PageProps } from '../../utils/screen/navigation';
import { commonStrings } from '../../utils/strings/common';
import { homeStrings } from '../../utils/strings/home';
import { colours, COLUMN_WIDTH, gradients, radius, space, typography } from '../../utils/theme';
import ContinueReading from './ContinueReading';
import DueLine from './DueLine';
import GraphsTile from './GraphsTile';
import HomeReview from './HomeReview';
import ProgressStrip from './ProgressStrip';
import StudyTiles from './StudyTiles';

export default function HomePage({ navigation }: PageProps<'Home'>): ReactElement {
  return (
    <LinearGradient colors={gradients.sky} locations={[0, 0.4]} style={styles.page}>
      <SafeAreaView style={styles.column}>
        <PageScroll>
          <View style={styles.parts}>
            <View style={styles.header}>
              <Text role="heading" style={styles.title} maxFontSizeMultiplier={1.5}>
                {commonStrings.appName}
              </Text>
              <RoundButton
                icon="cog-outline"
                label={homeStrings.settings}
                floating
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
            <Card
              aria-label={homeStrings.search}
              style={styles.search}
              onPress={() => navigation.navigate('Search')}
            >
              <Icon name="magnify" colour={colours.muted} />
              <Text style={styles.searchHint}>{homeStrings.searchHint}</Text>
            </Card>
            <ProgressStrip />
            <DueLine />
            <GraphsTile />
            <StudyTiles />
            <ContinueReading />
            <HomeReview />
          </View>
        </PageScroll>
        <ToastRoom />
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  parts: { gap: space.m, paddingTop: space.m },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { ...typography.display, flex: 1 },
  search: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderRadius: radius.pill },
  searchHint: { flex: 1, fontSize: 15, color: colours.muted },
});
