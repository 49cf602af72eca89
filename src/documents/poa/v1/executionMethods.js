/**
 * Who attends a signing, by a rules table's `execution` value. `alternative` means that either the
 * notary or the witnesses suffice; `recommended` means that the statute demands only a signature.
 */
export const EXECUTION_METHODS = {
  notary: { notary: 'required', witnesses: 'none' },
  notary_recommended: { notary: 'recommended', witnesses: 'none' },
  notary_and_witnesses: { notary: 'required', witnesses: 'required' },
  notary_or_witnesses: { notary: 'alternative', witnesses: 'alternative' },
  witnesses: { notary: 'none', witnesses: 'required' },
  witnesses_recommended: { notary: 'none', witnesses: 'recommended' },
};
