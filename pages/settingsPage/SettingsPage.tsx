import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import PageFrame from '../../components/page/PageFrame';
import { useCatalogue } from '../../utils/stores/contentStore';
import { forgetQueries } from '../../utils/stores/recentQueriesStore';
import { useStorage } from '../../utils/stores/storageStore';
import { settingsStrings } from '../../utils/strings/settings';
import { space, typography } from '../../utils/theme';
import { showToast } from '../../utils/screen/toast';
import ActionRow from './ActionRow';
import FactRow from './FactRow';
import ResetDialog from './ResetDialog';
import SettingsGroup from './SettingsGroup';

async function forgetAndConfirm(): Promise<void> {
  if (await forgetQueries()) showToast(settingsStrings.queriesForgotten);
}

export default function SettingsPage(): ReactElement {
  const catalogue = useCatalogue();
  // Clearing only what is in memory would pass for clearing the file.
  const outOfReach = useStorage((state) => state.trouble !== null);
  const [asking, setAsking] = useState(false);
  return (
    <PageFrame title={settingsStrings.title}>
      <ScrollView contentContainerStyle={styles.page}>
        <SettingsGroup title={settingsStrings.yourData}>
          <ActionRow
            disabled={outOfReach}
            icon="history"
            label={settingsStrings.forgetQueries}
            onPress={forgetAndConfirm}
          />
          <ActionRow
            destructive
            disabled={outOfReach}
            icon="delete-outline"
            label={settingsStrings.reset}
            onPress={() => setAsking(true)}
          />
        </SettingsGroup>
        {catalogue && (
          <SettingsGroup title={settingsStrings.content}>
            <FactRow label={settingsStrings.contentVersion} value={catalogue.contentVersion} />
            <FactRow label={settingsStrings.edition} value={catalogue.edition} />
          </SettingsGroup>
        )}
        <SettingsGroup title={settingsStrings.privacy}>
          {settingsStrings.privacyStatement.map((paragraph) => (
            <Text key={paragraph} style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </SettingsGroup>
      </ScrollView>
      {asking && <ResetDialog onClose={() => setAsking(false)} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, padding: space.l },
  paragraph: { ...typography.body, lineHeight: 24 },
});
