import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FindingNotice } from '../../components/FindingNotice';
import { PdfScreen } from '../../components/PdfScreen';
import { Badge, PinnedTextProvider } from '../../components/ui';
import { usePdf } from '../../hooks/usePdf';
import { selectDocumentStatus, selectFindings } from '../../redux/documentSelectors';
import { loadDocumentPdf } from '../../redux/documentThunks';
import { ChangesNotice } from './ChangesNotice';
import { MissingDocumentScreen } from './MissingDocumentScreen';
import { PreviewActions } from './PreviewActions';
import { SigningReminder } from './SigningReminder';
import { STATUS_TONES } from './documentStatus';
import { selectDocumentVersion } from './documentVersion';

function VersionPreview({ version }) {
  const { t } = useTranslation('documents');
  const { type, signedCopy } = version;
  const status = useSelector((state) => selectDocumentStatus(state, type));
  const draftFinding = useSelector((state) =>
    selectFindings(state, type).find(({ code }) => code === 'answer_unfinished'),
  );
  const pdfState = usePdf(useMemo(() => loadDocumentPdf(version), [version]));
  const badge = signedCopy ? (
    <Badge label={t('preview.signedCopy')} tone="success" />
  ) : (
    <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
  );

  const notice =
    status === 'outdated' ? (
      <ChangesNotice type={type} />
    ) : (
      draftFinding && <FindingNotice finding={draftFinding} type={type} />
    );

  return (
    <PdfScreen
      title={t(`common:documentType.${type}`)}
      badge={badge}
      notice={!signedCopy && notice && <PinnedTextProvider>{notice}</PinnedTextProvider>}
      pdfState={pdfState}
      footer={
        <>
          <SigningReminder version={version} />
          <PreviewActions version={version} pdf={pdfState.pdf} />
        </>
      }
    />
  );
}

export function PreviewScreen({ route }) {
  const { type, signedCopyId } = route.params;
  // Compared by value, so that saving an answer does not load the same PDF again.
  const version = useSelector((state) => selectDocumentVersion(state, type, signedCopyId), isEqual);
  return version ? <VersionPreview version={version} /> : <MissingDocumentScreen type={type} />;
}
