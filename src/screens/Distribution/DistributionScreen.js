import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Button, IconTile, StateCard, Text, VirtualList } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectDistribution } from '../../redux/distributionSelectors';
import { layout } from '../../styles/layout';
import { DistributionSummary } from './DistributionSummary';
import { RecipientCard } from './RecipientCard';
import { ScenarioField } from './ScenarioField';

function renderRecipient({ item }) {
  return (
    <View style={styles.item}>
      <RecipientCard recipient={item} />
    </View>
  );
}

function listIndividuals(recipients) {
  return recipients
    .filter(({ kind, person }) => kind === 'person' && person.relationship !== 'charity')
    .map(({ person }) => person);
}

function isEmptyDistribution({ hasWill, recipients, residueAssetShares }) {
  const hasGift = recipients.some(
    ({ assetShares, cashGifts }) => assetShares.length + cashGifts.length > 0,
  );
  return !hasWill && !hasGift && residueAssetShares.length === 0;
}

export function DistributionScreen({ navigation }) {
  const { t } = useTranslation('distribution');
  const insets = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState('');
  const { recipients } = useSelector(selectDistribution);
  const people = listIndividuals(recipients);
  // Another device can delete the selected person, or their last share.
  const predeceasedId = people.some(({ id }) => id === selectedId) ? selectedId : '';
  const distribution = useSelector((state) => selectDistribution(state, predeceasedId));
  const header = <StackHeader title={t('title')} />;
  const insetStyle = { paddingBottom: insets.bottom };

  if (isEmptyDistribution(distribution)) {
    return (
      <Screen header={header}>
        <StateCard
          illustration={<IconTile icon="pie-chart" isLarge />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button label={t('empty.action')} onPress={() => navigation.navigate('AssetEdit')} />
        </StateCard>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <VirtualList
        data={distribution.recipients}
        keyExtractor={(recipient) => recipient.key}
        renderItem={renderRecipient}
        ListHeaderComponent={
          <View style={layout.stack}>
            <DistributionSummary distribution={distribution} />
            {people.length > 0 && (
              <ScenarioField people={people} value={predeceasedId} onChange={setSelectedId} />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[layout.gutter, styles.item, insetStyle]}>
            <Text variant="secondary" style={layout.centerText}>
              {t('footnote')}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.md },
});
