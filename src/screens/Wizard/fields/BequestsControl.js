import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceCard, ListCard, ListItem, Text } from '../../../components/ui';
import { ASSET_TYPE_ICONS } from '../../../constants/icons';
import { listAssetOptions } from '../../../documents/questions';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useWizardText } from '../useWizardText';
import { toggleValue } from './OptionControls';

function getRowContent(option, formatText) {
  const { type, name } = option.asset;
  return { icon: ASSET_TYPE_ICONS[type], title: name, subtitle: formatText(option) };
}

// Memoized, so that a tap renders one card of up to 500.
const BequestCard = memo(function BequestCard({ context, option, isSelected, onToggle }) {
  const formatText = useWizardText(context);
  return (
    <ChoiceCard
      role="checkbox"
      isSelected={isSelected}
      onPress={() => onToggle(option.value)}
      {...getRowContent(option, formatText)}
    />
  );
});

export function BequestsControl({ context, field, value, onChange }) {
  const { t } = useTranslation('willQuestions');
  const navigation = useNavigation();
  const formatText = useWizardText(context);
  const options = field.listOptions(context);
  const availableIds = options.map((option) => option.value);
  const otherOptions = listAssetOptions(context).filter(
    (option) => option.availability !== 'available',
  );
  const selectedIds = new Set(value);
  const toggleAsset = useStableCallback((assetId) => onChange(toggleValue(value, assetId)));
  const idsBeforeEditRef = useRef(null);

  function openAssetEditor(assetId) {
    idsBeforeEditRef.current = new Set(availableIds);
    navigation.navigate('AssetEdit', { assetId });
  }

  const selectEditedAsset = useEffectEvent(() => {
    const previousIds = idsBeforeEditRef.current;
    idsBeforeEditRef.current = null;
    if (previousIds) onChange([...value, ...availableIds.filter((id) => !previousIds.has(id))]);
  });
  useEffect(() => navigation.addListener('focus', () => selectEditedAsset()), [navigation]);

  return (
    <>
      <Text role="heading" variant="heading">
        {t('gifts.assetsHeading')}
      </Text>
      {options.map((option) => (
        <BequestCard
          key={option.value}
          context={context}
          option={option}
          isSelected={selectedIds.has(option.value)}
          onToggle={toggleAsset}
        />
      ))}
      {otherOptions.map((option) => (
        <ListCard key={option.value}>
          <ListItem
            tone="neutral"
            actionLabel={t('gifts.editAsset')}
            onPress={() => openAssetEditor(option.value)}
            {...getRowContent(option, formatText)}
          />
        </ListCard>
      ))}
      <Button
        variant="dashed"
        icon="add"
        label={t('gifts.addAsset')}
        onPress={() => openAssetEditor()}
      />
    </>
  );
}
