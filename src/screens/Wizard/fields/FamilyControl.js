import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '../../../components/PersonAvatar';
import { PersonSheet } from '../../../components/people';
import { Button, IconButton, ListCard, ListItem, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { getMissingRelationship, listFamilyMembers } from '../../../documents/questions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { isChildOrStepchild } from '../../../lib/beneficiaryForm';
import { calculateAge } from '../../../lib/dates';
import { layout } from '../../../styles/layout';
import { useBeneficiaryDeletion } from '../../Beneficiaries/useBeneficiaryDeletion';

const CHILD_RELATIONSHIPS = ['child', 'stepchild'];
const DECEASED_CHILD = { fullName: '', relationship: 'child', isDeceased: true };

function FamilyMember({ person, currentDate, onEdit, onDelete }) {
  const { t } = useTranslation('willQuestions');
  const name = person.fullName;
  const relationship = t(`common:relationship.${person.relationship}`);

  function getDetail() {
    if (person.isDeceased) return t('family.deceased');
    if (!person.dob || !isChildOrStepchild(person)) return null;
    return t('family.age', { count: calculateAge(person.dob, currentDate) });
  }

  const detail = getDetail();
  return (
    <ListItem
      leading={<PersonAvatar beneficiary={person} />}
      title={name}
      subtitle={detail ? t('wizard:personDetail', { relationship, detail }) : relationship}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('family.edit', { name })}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('family.delete', { name })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}

/** Edits the beneficiary records of the spouse or partner, children and stepchildren. */
export function FamilyControl({ context: { plan, currentDate } }) {
  const { t } = useTranslation('willQuestions');
  const [sheetProps, setSheetProps] = useState(null);
  const [requestDeletion] = useAsyncAction(useBeneficiaryDeletion());
  const members = listFamilyMembers(plan);
  const missingRelationship = getMissingRelationship(plan);
  const closeSheet = () => setSheetProps(null);

  function addDeceasedChild() {
    const title = t('family.deceasedChild.sheetTitle');
    setSheetProps({ person: DECEASED_CHILD, relationship: 'child', title });
  }

  const renderAddButton = (relationship) => (
    <Button
      key={relationship}
      variant={relationship === missingRelationship ? 'outlined' : 'dashed'}
      icon="add"
      label={t(`family.add.${relationship}`)}
      onPress={() => setSheetProps({ relationship })}
    />
  );

  return (
    <>
      {members.length > 0 && (
        <ListCard>
          {members.map((person) => (
            <FamilyMember
              key={person.id}
              person={person}
              currentDate={currentDate}
              onEdit={() => setSheetProps({ person, canMarkDeceased: true })}
              onDelete={() => requestDeletion(person)}
            />
          ))}
        </ListCard>
      )}
      {missingRelationship && renderAddButton(missingRelationship)}
      {CHILD_RELATIONSHIPS.map(renderAddButton)}
      {members.length === 0 && !missingRelationship && (
        <Text variant="secondary" style={layout.centerText}>
          {t('family.empty')}
        </Text>
      )}
      <ListCard>
        <ListItem
          icon="leaf"
          title={t('family.deceasedChild.title')}
          subtitle={t('family.deceasedChild.message')}
          actionLabel={t('family.deceasedChild.action')}
          onPress={addDeceasedChild}
        />
      </ListCard>
      {sheetProps && <PersonSheet {...sheetProps} onSaved={closeSheet} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
