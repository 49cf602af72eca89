import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceCard, ListCard, ListItem, Text } from '../../../components/ui';
import { ASSET_TYPE_ICONS } from '../../../constants/icons';
import { listAssetOptions } from '../../../documents/questions';
import { useWizardText } from '../useWizardText';
import { toggleValue } from './OptionControls';

export function BequestsControl({ context, field, value, onChange }) {
  const { t } = useTranslation('willQuestions');
  const navigation = useNavigation();
  const formatText = useWizardText(context);
  const options = field.listOptions(context);
  const availableIds = options.map((option) => option.value);
  const otherOptions = listAssetOptions(context).filter(
    (option) => option.availability !== 'available',
  );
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

  const getContent = (option) => ({
    icon: ASSET_TYPE_ICONS[option.asset.type],
    title: option.asset.name,
    subtitle: formatText(option),
  });

  return (
    <>
      <Text role="heading" variant="heading">
        {t('gifts.assetsHeading')}
      </Text>
      {options.map((option) => (
        <ChoiceCard
          key={option.value}
          role="checkbox"
          isSelected={value.includes(option.value)}
          onPress={() => onChange(toggleValue(value, option.value))}
          {...getContent(option)}
        />
      ))}
      {otherOptions.map((option) => (
        <ListCard key={option.value}>
          <ListItem
            tone="neutral"
            actionLabel={t('gifts.editAsset')}
            onPress={() => openAssetEditor(option.value)}
            {...getContent(option)}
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
