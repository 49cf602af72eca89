import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectDistribution } from '../../redux/distributionSelectors';
import { layout } from '../../styles/layout';
import { DistributionSummary } from './DistributionSummary';
import { RecipientCard } from './RecipientCard';
import { ScenarioField } from './ScenarioField';

const BOTTOM_EDGE = ['bottom'];

// A change of scenario reorders the rows, and the chart above them has to stay in view.
const FIXED_SCROLL_POSITION = { disabled: true };

function renderRecipient({ item }) {
  return (
    <View style={styles.item}>
      <RecipientCard recipient={item} />
    </View>
  );
}

export function DistributionScreen() {
  const { t } = useTranslation('distribution');
  const [predeceasedId, setPredeceasedId] = useState('');
  const distribution = useSelector((state) => selectDistribution(state, predeceasedId));

  return (
    <Screen header={<StackHeader title={t('title')} />} isScrollable={false}>
      <FlashList
        data={distribution.recipients}
        keyExtractor={(recipient) => recipient.key}
        renderItem={renderRecipient}
        contentContainerStyle={layout.scrollContent}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={layout.stack}>
            <DistributionSummary distribution={distribution} />
            <ScenarioField value={predeceasedId} onChange={setPredeceasedId} />
          </View>
        }
        ListFooterComponent={
          <SafeAreaView edges={BOTTOM_EDGE} style={[layout.gutter, styles.item]}>
            <Text variant="secondary" style={layout.centerText}>
              {t('footnote')}
            </Text>
          </SafeAreaView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.md },
});
