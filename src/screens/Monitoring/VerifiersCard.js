import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar, Button, Text } from '../../components/ui';
import { formatPhone } from '../../lib/contacts';
import { formatVerifierNames, MAX_VERIFIER_COUNT } from '../../lib/monitor';
import { findContactIssue } from '../../lib/verifierForm';
import { selectUser } from '../../redux/accountSlice';
import { selectBeneficiaries } from '../../redux/recordSelectors';
import { LinkRow } from './LinkRow';
import { TitledCard } from './TitledCard';

const INTRODUCTION_COLORS = { queued: 'secondaryText', sent: 'success', failed: 'danger' };

function VerifierStatus({ verifier, smsAvailable }) {
  const { t } = useTranslation('monitoring');
  const { email: accountEmail } = useSelector(selectUser);
  const issue = findContactIssue(verifier, { accountEmail, smsAvailable });
  const color = issue ? 'danger' : INTRODUCTION_COLORS[verifier.introductionStatus];
  if (!color) return null;

  return (
    <Text variant="label" color={color}>
      {issue
        ? t(`validation:${issue.message}`)
        : t(`verifiers.introduction.${verifier.introductionStatus}`)}
    </Text>
  );
}

/** Calls `onEditVerifier` with a verifier, or with `{}` to add one. */
export function VerifiersCard({ monitor: { enabled, verifiers, smsAvailable }, onEditVerifier }) {
  const { t } = useTranslation('monitoring');
  const beneficiaries = useSelector(selectBeneficiaries);
  // A verifier who is also a beneficiary keeps that person's color.
  const names = [
    ...beneficiaries.map(({ fullName }) => fullName),
    ...verifiers.map(({ name }) => name),
  ];
  const message = enabled
    ? t('verifiers.confirmIntroduction', { names: formatVerifierNames(verifiers) })
    : t('verifiers.message');

  return (
    <TitledCard title={t('verifiers.title', { count: verifiers.length })} message={message}>
      {verifiers.map((verifier) => (
        <LinkRow
          key={verifier.id}
          leading={<Avatar name={verifier.name} colorIndex={names.indexOf(verifier.name)} />}
          title={verifier.name}
          subtitle={verifier.email ?? formatPhone(verifier.phone)}
          onPress={() => onEditVerifier(verifier)}
        >
          <VerifierStatus verifier={verifier} smsAvailable={smsAvailable} />
        </LinkRow>
      ))}
      {verifiers.length < MAX_VERIFIER_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          label={t('verifiers.addSecond')}
          onPress={() => onEditVerifier({})}
        />
      )}
    </TitledCard>
  );
}
