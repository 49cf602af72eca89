import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { Button, Notice } from '../ui';

/** The frame of an `editor` from useRecordEditor. `summary` is pinned above Save. */
export function RecordEditorScreen({ editor, summary, deleteLabel, children, ...headerProps }) {
  const { t } = useTranslation('records');
  const { record, remoteChange, isBusy } = editor;
  const remoteChangeTitle = remoteChange && t(`remoteChange.${remoteChange}.title`);
  useAnnouncement(remoteChangeTitle);

  const footer = (
    <>
      {summary}
      <Button
        label={remoteChange === 'deleted' ? t('saveAsNew') : t('common:save')}
        disabled={isBusy}
        onPress={editor.submitForm}
      />
    </>
  );

  return (
    <Screen header={<StackHeader {...headerProps} />} footer={footer}>
      {remoteChange && (
        <Notice
          icon="sync"
          title={remoteChangeTitle}
          message={t(`remoteChange.${remoteChange}.message`)}
        />
      )}
      {children}
      {record && (
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={deleteLabel}
          disabled={isBusy}
          onPress={editor.deleteRecord}
        />
      )}
    </Screen>
  );
}
