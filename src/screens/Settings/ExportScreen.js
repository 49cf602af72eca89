import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Button, ListCard, ListItem, Notice, showToast } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { exportData } from '../../redux/accountThunks';
import { saveFile, shareFile } from '../../redux/fileThunks';
import { selectPlan } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';

function ExportActions() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const [shareExport, isSharing] = useAsyncAction(() => dispatch(exportData(shareFile)));
  const [downloadExport, isDownloading] = useAsyncAction(async () => {
    if ((await dispatch(exportData(saveFile))) === 'saved') showToast(t('export.saved'));
  });

  return (
    <View style={layout.wrap}>
      <Button
        variant="tinted"
        icon="share-outline"
        label={t('export.share')}
        isLoading={isSharing}
        disabled={isDownloading}
        onPress={shareExport}
        style={layout.half}
      />
      <Button
        icon="download-outline"
        label={t('export.download')}
        isLoading={isDownloading}
        disabled={isSharing}
        onPress={downloadExport}
        style={layout.half}
      />
    </View>
  );
}

export function ExportScreen() {
  const { t } = useTranslation('settings');
  const { assets, beneficiaries, documents } = useSelector(selectPlan);

  return (
    <Screen header={<StackHeader title={t('export.header')} />} footer={<ExportActions />}>
      <ScreenIntro title={t('export.title')} message={t('export.message')} />
      <Notice icon="lock-open" message={t('export.warning')} />
      <ListCard>
        <ListItem icon="person" title={t('export.profile')} subtitle={t('export.profileHint')} />
        <ListItem
          icon="people"
          title={t('export.people', { count: beneficiaries.length })}
          subtitle={t('export.peopleHint')}
        />
        <ListItem
          icon="wallet"
          title={t('export.assets', { count: assets.length })}
          subtitle={t('export.assetsHint')}
        />
        <ListItem
          icon="document-text"
          title={t('export.documents', { count: documents.length })}
          subtitle={t('export.documentsHint')}
        />
      </ListCard>
    </Screen>
  );
}
