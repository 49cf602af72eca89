import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DocumentHero } from '../../components/DocumentHero';
import { StackHeader } from '../../components/Header';
import { OfficialFormButton } from '../../components/OfficialFormButton';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Screen } from '../../components/Screen';
import { SelfHelpFootnote } from '../../components/SelfHelpFootnote';
import { Button, Text } from '../../components/ui';
import { useRegenerateDocument } from '../../hooks/useRegenerateDocument';
import {
  selectChangesSinceSigning,
  selectIsDocumentSigned,
  selectSignedCopiesOfType,
} from '../../redux/documentSelectors';
import { layout } from '../../styles/layout';
import { ChangeList } from './ChangeList';
import { GoverningCopyNotice } from './GoverningCopyNotice';
import { IconList } from './IconList';
import { MissingDocumentScreen } from './MissingDocumentScreen';
import { SectionCard } from './SectionCard';
import { SignedCopyCard } from './SignedCopyCard';
import { SigningChecklist } from './SigningChecklist';
import { isSignableType } from './documentStatus';
import { findSigningGuide, getOfficialFormUrl, selectDocumentVersion } from './documentVersion';

function GuideHero({ version, guide }) {
  const formUrl = getOfficialFormUrl(version);
  return (
    <>
      <OutdatedNotice type={version.type} hasDocumentName />
      <DocumentHero title={guide.title} message={guide.summary}>
        {formUrl && <OfficialFormButton variant="hero" url={formUrl} />}
      </DocumentHero>
    </>
  );
}

function RegenerateButton({ type }) {
  const { t } = useTranslation('documents');
  const [regenerateDocument, isRegenerating] = useRegenerateDocument();
  return (
    <Button
      label={t('outdated.regenerate')}
      icon="refresh"
      isLoading={isRegenerating}
      onPress={() => regenerateDocument(type)}
    />
  );
}

export function SigningScreen({ navigation, route }) {
  const { t } = useTranslation('signing');
  const { type } = route.params;
  const version = useSelector((state) => selectDocumentVersion(state, type), isEqual);
  const isSigned = useSelector((state) => selectIsDocumentSigned(state, type));
  const signedCopies = useSelector((state) => selectSignedCopiesOfType(state, type));
  const changes = useSelector((state) => selectChangesSinceSigning(state, type));
  const guide = version && findSigningGuide(version);
  const isChecklistShown = Boolean(guide) && !isSigned;
  if (!guide && signedCopies.length === 0) return <MissingDocumentScreen type={type} />;

  function renderFooter() {
    if (isChecklistShown && isSignableType(type)) {
      const openForm = () => navigation.navigate('SignedCopyEdit', { type });
      return <Button label={t('markSigned')} icon="checkmark-circle" onPress={openForm} />;
    }
    if (changes.length > 0) return <RegenerateButton type={type} />;
    return <Button label={t('common:done')} onPress={() => navigation.popToTop()} />;
  }

  return (
    // The key scrolls back to the top when the checklist gives way to the signed state.
    <Screen
      key={isSigned}
      header={<StackHeader title={t(`common:documentType.${type}`)} />}
      footer={renderFooter()}
    >
      {isChecklistShown && <GuideHero version={version} guide={guide} />}
      {isSigned && changes.length === 0 && (
        <DocumentHero title={t('signed.title')} message={t('signed.message')} />
      )}
      {changes.length > 0 && (
        <SectionCard title={t('changesSinceSigning')}>
          <ChangeList changes={changes} />
          <GoverningCopyNotice type={type} />
        </SectionCard>
      )}
      {signedCopies.map((signedCopy, index) => (
        <SignedCopyCard key={signedCopy.id} signedCopy={signedCopy} isLatest={index === 0} />
      ))}
      {isChecklistShown && <SigningChecklist guide={guide} />}
      {guide && (
        <SectionCard title={t('afterwards')}>
          <IconList icon="arrow-forward-circle" items={guide.afterwards} />
        </SectionCard>
      )}
      {guide?.citation && (
        <Text variant="secondary" style={[layout.centerText, layout.gutter]}>
          {t('citation', { citation: guide.citation })}
        </Text>
      )}
      <SelfHelpFootnote />
    </Screen>
  );
}
