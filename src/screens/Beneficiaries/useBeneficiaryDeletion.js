import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showToast, useDialog } from '../../components/ui';
import { getShortName } from '../../lib/names';
import { selectPersonReferences } from '../../redux/beneficiarySelectors';
import { deleteBeneficiary, excludeFromWill } from '../../redux/beneficiaryThunks';

function buildDialog(beneficiary, { assetShares, gifts, roles, isExcluded }, t) {
  const name = getShortName(beneficiary);
  const isChild = beneficiary.relationship === 'child';
  const canExclude = isChild && !beneficiary.isDeceased && !isExcluded;
  const sentences = [
    t('deletion.shares', { name, count: assetShares.length }),
    isChild && t('deletion.child', { name, context: canExclude ? 'excludable' : undefined }),
    !isChild && gifts.length + roles.length > 0 && t('deletion.named', { name }),
  ];
  const excludeAction = { label: t('deletion.exclude'), value: 'exclude' };
  const deleteAction = {
    label: t('common:delete'),
    variant: canExclude ? 'dangerTinted' : 'danger',
    value: 'delete',
  };

  return {
    icon: 'person-remove',
    tone: 'danger',
    title: t('records:deleteQuestion', { name: beneficiary.fullName }),
    message: sentences.filter(Boolean).join('\n\n'),
    actions: canExclude ? [excludeAction, deleteAction] : [deleteAction],
  };
}

/**
 * Returns `requestDeletion(beneficiary)`, which asks first and resolves to whether it deleted. A
 * child whom a will does not name can claim a share, so it offers to exclude a child instead.
 */
export function useBeneficiaryDeletion() {
  const { t } = useTranslation('beneficiaries');
  // The references are read on demand: a subscription would render every row on every save.
  const store = useStore();
  const showDialog = useDialog();

  return async function requestDeletion(beneficiary) {
    const references = selectPersonReferences(store.getState(), beneficiary.id);
    const choice = await showDialog(buildDialog(beneficiary, references, t));
    if (choice === 'exclude') {
      await store.dispatch(excludeFromWill(beneficiary.id));
      showToast(t('deletion.excludedToast', { name: getShortName(beneficiary) }));
    } else if (choice === 'delete') {
      await store.dispatch(deleteBeneficiary(beneficiary.id));
      showToast(t('records:deleted'));
    }
    return choice === 'delete';
  };
}
