import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { FormField } from '../../components/FormField';
import { Card, ChipGroup, SwitchRow, TextField } from '../../components/ui';
import { ASSET_TYPE_ICONS } from '../../constants/icons';
import { ASSET_TYPES } from '../../constants/records';
import { canBePrimaryHome } from '../../lib/assetForm';
import { selectAssets } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { ValueFields } from './ValueFields';

// On a narrower phone, icons would leave room for only one chip in most rows.
const MIN_WINDOW_WIDTH_FOR_ICONS = 350;

export function AssetDetailsCard({ control, assetId, onTypeChange }) {
  const { t } = useTranslation('assets');
  const { width } = useWindowDimensions();
  const assetType = useWatch({ control, name: 'type' });
  const otherHome = useSelector(selectAssets).find(
    (asset) => asset.isPrimaryHome && asset.id !== assetId,
  );
  const typeOptions = ASSET_TYPES.map((value) => ({
    value,
    label: t(`common:assetType.${value}`),
    icon: width >= MIN_WINDOW_WIDTH_FOR_ICONS ? ASSET_TYPE_ICONS[value] : undefined,
  }));

  return (
    <Card style={layout.stack}>
      <FormField
        control={control}
        name="name"
        component={TextField}
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="type"
        component={ChipGroup}
        label={t('type')}
        options={typeOptions}
        isSingleRow={Boolean(assetId)}
        onChange={onTypeChange}
      />
      <ValueFields control={control} />
      {canBePrimaryHome(assetType) && (
        <FormField
          control={control}
          name="isPrimaryHome"
          component={SwitchRow}
          label={t('isPrimaryHome')}
          hint={otherHome ? t('replacesHomeHint', { name: otherHome.name }) : t('primaryHomeHint')}
        />
      )}
    </Card>
  );
}
