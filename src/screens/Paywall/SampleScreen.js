import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PdfScreen } from '../../components/PdfScreen';
import { Badge, Notice } from '../../components/ui';
import { buildSampleInput, getTemplateVersion } from '../../documents';
import { usePdf } from '../../hooks/usePdf';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { renderTemporaryPdf } from '../../redux/documentThunks';
import { selectProfile } from '../../redux/recordSelectors';

export function SampleScreen({ route }) {
  const { t } = useTranslation('paywall');
  const { type } = route.params;
  const { region } = useSelector(selectProfile);
  const currentDate = useSelector(selectCurrentDate);
  const renderSample = useMemo(
    () =>
      renderTemporaryPdf({
        type,
        templateVersion: getTemplateVersion(type),
        inputSnapshot: buildSampleInput(type, region, currentDate),
      }),
    [type, region, currentDate],
  );
  const pdfState = usePdf(renderSample);

  return (
    <PdfScreen
      title={t(`common:documentType.${type}`)}
      badge={<Badge label={t('sample.badge')} tone="warning" />}
      pdfState={pdfState}
      footer={
        <Notice
          tone="accent"
          icon="people"
          title={t('sample.title')}
          message={t('sample.message')}
        />
      }
    />
  );
}
