import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { PersonAvatar } from '../../components/PersonAvatar';
import { SheetFormFooter } from '../../components/SheetFormFooter';
import { Button, ListItem, Notice, Sheet, showToast, Text } from '../../components/ui';
import { canServeAsFiduciary } from '../../documents';
import { useSheetForm } from '../../hooks/useSheetForm';
import { createVerifierSchema, getVerifierFormValues } from '../../lib/verifierForm';
import { selectMonitor, selectUser } from '../../redux/accountSlice';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { saveVerifier } from '../../redux/monitorThunks';
import { selectPlan } from '../../redux/recordSelectors';
import { RemoveVerifierButton, VerifierFields } from './VerifierForm';

function useCandidates(otherVerifiers) {
  const plan = useSelector(selectPlan);
  const currentDate = useSelector(selectCurrentDate);
  return plan.beneficiaries.filter(
    (person) =>
      canServeAsFiduciary(person, plan, currentDate) &&
      !otherVerifiers.some(({ name }) => name === person.fullName),
  );
}

/** Edits `verifier`. Without an `id` it adds one, and first offers the adults of the plan. */
export function VerifierSheet({ verifier, onClose }) {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const { email: accountEmail } = useSelector(selectUser);
  const { enabled, verifiers, smsAvailable } = useSelector(selectMonitor);
  const otherVerifiers = verifiers.filter(({ id }) => id !== verifier.id);
  const candidates = useCandidates(otherVerifiers);
  const [isPicking, setIsPicking] = useState(!verifier.id && candidates.length > 0);
  const title = verifier.id ? t('verifiers.edit') : t('verifiers.add');
  // The server sends a failed introduction again whenever a running monitor is saved.
  const willResend = enabled && verifier.introductionStatus === 'failed';

  const form = useSheetForm({
    schema: createVerifierSchema({ accountEmail, smsAvailable, otherVerifiers }),
    defaultValues: getVerifierFormValues(verifier),
    onClose,
    async onSubmit(contact) {
      await dispatch(saveVerifier({ ...contact, id: verifier.id }));
      onClose();
      showToast(t('common:saved'));
    },
  });

  function openForm({ fullName, email, phone }) {
    form.reset(getVerifierFormValues({ name: fullName, email, phone }));
    setIsPicking(false);
  }

  // Both branches return a Sheet, so React keeps one modal open and replaces its content.
  if (isPicking) {
    const footer = (
      <Button
        variant="tinted"
        icon="person-add"
        label={t('verifiers.someoneElse')}
        onPress={() => openForm({})}
      />
    );
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <Text color="secondaryText">{t('verifiers.advice')}</Text>
        <View>
          {candidates.map((person) => (
            <ListItem
              key={person.id}
              leading={<PersonAvatar beneficiary={person} />}
              title={person.fullName}
              subtitle={t(`common:relationship.${person.relationship}`)}
              onPress={() => openForm(person)}
            />
          ))}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={form.requestClose}
      footer={
        <SheetFormFooter form={form} saveLabel={willResend ? t('verifiers.resend.action') : null} />
      }
    >
      {willResend && (
        <Notice
          tone="danger"
          title={t('verifiers.resend.title')}
          message={t('verifiers.resend.message')}
        />
      )}
      <VerifierFields control={form.control} smsAvailable={smsAvailable} />
      {verifier.id && (
        <RemoveVerifierButton
          verifierId={verifier.id}
          isRequired={enabled && otherVerifiers.length === 0}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
