import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_ALLOCATION_COUNT } from '../../constants/limits';
import { useStableCallback } from '../../hooks/useStableCallback';
import { parsePercentInput } from '../../lib/allocations';
import { appendShareRow, splitRowsEvenly } from '../../lib/shareForm';
import { selectBeneficiariesById } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { Button, Notice, Text } from '../ui';
import { PersonPickerSheet } from './PersonPickerSheet';
import { ShareRow } from './ShareRow';

function isLiving(person) {
  return Boolean(person) && !person.isDeceased;
}

/** Edits the rows (see lib/shareForm.js) of the form field `name`. ShareTotal shows their sum. */
export function SharesEditor({ control, name, title, emptyMessage }) {
  const { t } = useTranslation('people');
  const peopleById = useSelector(selectBeneficiariesById);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error: rowErrors },
  } = useController({ control, name });

  // A person can be deleted, or marked as having died, on another device during the edit.
  const rows = value.filter((row) => isLiving(peopleById.get(row.beneficiaryId)));
  useEffect(() => {
    if (rows.length < value.length) onChange(rows);
  });

  const firstInvalidRow = rows.find((row) => parsePercentInput(row.percent).errorCode);
  const firstInvalidRowRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => firstInvalidRowRef.current?.focus() }));

  const updateRow = useStableCallback((beneficiaryId, percent) =>
    onChange(rows.map((row) => (row.beneficiaryId === beneficiaryId ? { ...row, percent } : row))),
  );
  const removeRow = useStableCallback((beneficiaryId) =>
    onChange(rows.filter((row) => row.beneficiaryId !== beneficiaryId)),
  );

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addRow(beneficiaryId) {
    setIsPickerOpen(false);
    onChange(appendShareRow(rows, beneficiaryId));
  }

  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, styles.header]}>
        <Text role="heading" variant="heading" style={layout.shrink}>
          {title}
        </Text>
        {rows.length > 0 && (
          <Button
            variant="tinted"
            isCompact
            label={t('shares.splitEvenly')}
            onPress={() => onChange(splitRowsEvenly(rows))}
          />
        )}
      </View>
      {rows.length === 0 && emptyMessage ? <Text variant="secondary">{emptyMessage}</Text> : null}
      {rows.map((row, index) => (
        <ShareRow
          key={row.beneficiaryId}
          ref={row === firstInvalidRow ? firstInvalidRowRef : null}
          person={peopleById.get(row.beneficiaryId)}
          percent={row.percent}
          error={rowErrors?.[index] && t(`validation:${rowErrors[index].percent.message}`)}
          onChange={updateRow}
          onRemove={removeRow}
        />
      ))}
      {rows.length < MAX_ALLOCATION_COUNT ? (
        <Button variant="dashed" icon="add" label={t('shares.add')} onPress={openPicker} />
      ) : (
        <Notice message={t('shares.limitReached', { maxShareCount: MAX_ALLOCATION_COUNT })} />
      )}
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('shares.add')}
          excludedIds={rows.map((row) => row.beneficiaryId)}
          onSelect={addRow}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
