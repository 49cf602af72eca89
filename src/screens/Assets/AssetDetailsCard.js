import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormField } from '../../components/FormField';
import { Card, ChipGroup, SwitchRow, TextField } from '../../components/ui';
import { ASSET_TYPE_ICONS } from '../../constants/icons';
import { ASSET_TYPES } from '../../constants/records';
import { canBePrimaryHome } from '../../lib/assetForm';
import { selectAssets } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { ValueFields } from './ValueFields';

export function AssetDetailsCard({ control, assetId, onTypeChange }) {
  const { t } = useTranslation('assets');
  const assetType = useWatch({ control, name: 'type' });
  const otherHome = useSelector(selectAssets).find(
    (asset) => asset.isPrimaryHome && asset.id !== assetId,
  );
  const typeOptions = ASSET_TYPES.map((value) => ({
    value,
    label: t(`common:assetType.${value}`),
    icon: ASSET_TYPE_ICONS[value],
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
