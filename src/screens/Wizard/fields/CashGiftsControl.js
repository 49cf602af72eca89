import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AmountField } from '../../../components/AmountField';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { PersonPickerSheet } from '../../../components/people';
import { Button, Card, IconButton, RowContent, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { parseMoneyInput } from '../../../lib/money';
import { layout } from '../../../styles/layout';

function CashGiftCard({ person, onRemove, ...fieldProps }) {
  const { t } = useTranslation('willQuestions');
  const name = person.fullName;
  return (
    <Card style={layout.stack}>
      <RowContent
        leading={<PersonAvatar beneficiary={person} />}
        title={name}
        subtitle={t(`common:relationship.${person.relationship}`)}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('gifts.removeCashGift', { name })}
            onPress={onRemove}
          />
        }
      />
      <AmountField
        currency="USD"
        label={t('gifts.amountLabel', { name })}
        placeholder={t('gifts.amountPlaceholder')}
        isLabelHidden
        {...fieldProps}
      />
    </Card>
  );
}

/** Edits `gifts`, `[{beneficiaryId, amount}]`, whose `amount` is the text as typed. */
export function CashGiftsControl({ ref, context, value: gifts, error: rowErrors, onChange }) {
  const { t } = useTranslation('willQuestions');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const firstInvalidGift = gifts.find((gift) => !Number(parseMoneyInput(gift.amount).value));
  const firstInvalidFieldRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => firstInvalidFieldRef.current?.focus() }));

  function chooseRecipient() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addGift(beneficiaryId) {
    setIsPickerOpen(false);
    onChange([...gifts, { beneficiaryId, amount: '' }]);
  }

  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('gifts.cashHeading')}
      </Text>
      {gifts.map((gift, index) => (
        <CashGiftCard
          key={gift.beneficiaryId}
          ref={gift === firstInvalidGift ? firstInvalidFieldRef : null}
          person={context.peopleById.get(gift.beneficiaryId)}
          value={gift.amount}
          error={rowErrors?.[index] && t(`validation:${rowErrors[index].amount.message}`)}
          onChange={(amount) =>
            onChange(gifts.map((other) => (other === gift ? { ...gift, amount } : other)))
          }
          onRemove={() => onChange(gifts.filter((other) => other !== gift))}
        />
      ))}
      <Button
        variant="dashed"
        icon="add"
        label={t('gifts.addCashGift')}
        onPress={chooseRecipient}
      />
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('gifts.cashRecipient')}
          excludedIds={gifts.map((gift) => gift.beneficiaryId)}
          onSelect={addGift}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
