import isEqual from 'fast-deep-equal';

import { sortById } from '../../lib/collections';
import {
  createChange,
  diffById,
  listFieldChanges,
  listNameChanges,
  listRegionChanges,
} from '../shared/changes';

const SHARE_FIELDS = ['cashGifts', 'residuaryShares', 'contingentShares'];
const PLAN_FIELDS = [
  'dob',
  'maritalStatus',
  'includeValues',
  'executorMessage',
  ...SHARE_FIELDS,
  'petCareAmount',
  'funeralWishes',
  'organDonation',
];
const PERSON_FIELDS = ['relationship', 'dob', 'email', 'phone', 'isDeceased', 'roles'];
const ASSET_FIELDS = ['type', 'institution', 'notes', 'disposition', 'shares'];

// Adding or renaming one person shifts the indexes of others, so shares are compared by person id.
function resolvePersonIds(input) {
  const resolveShares = (shares) =>
    sortById(shares.map(([index, hundredths]) => ({ id: input.people[index].id, hundredths })));
  return {
    ...input,
    ...Object.fromEntries(SHARE_FIELDS.map((field) => [field, resolveShares(input[field])])),
    assets: input.assets.map((asset) => ({ ...asset, shares: resolveShares(asset.shares) })),
  };
}

function listItemChanges(previousItems, items, { keyPrefix, nameField, fields }) {
  const { added, removed, retained } = diffById(previousItems, items);
  return [
    ...added.map((item) => createChange('added', { name: item[nameField] })),
    ...removed.map((item) => createChange('removed', { name: item[nameField] })),
    ...retained.flatMap(([previousItem, item]) => [
      ...listNameChanges(previousItem[nameField], item[nameField]),
      ...listFieldChanges(previousItem, item, {
        keyPrefix,
        fields,
        params: { name: item[nameField] },
      }),
    ]),
  ];
}

export function listEstatePlanChanges(previousInput, input) {
  const previous = resolvePersonIds(previousInput);
  const current = resolvePersonIds(input);
  const comparesValues = previous.includeValues && current.includeValues;
  return [
    ...listNameChanges(previous.legalName, current.legalName),
    ...listRegionChanges(previous.region, current.region),
    ...current.documents
      .filter((document, index) => !isEqual(document, previous.documents[index]))
      .map((document) => createChange(`document.${document.type}`)),
    ...listItemChanges(previous.people, current.people, {
      keyPrefix: 'person',
      nameField: 'fullName',
      fields: PERSON_FIELDS,
    }),
    ...listItemChanges(previous.assets, current.assets, {
      keyPrefix: 'asset',
      nameField: 'name',
      fields: comparesValues ? [...ASSET_FIELDS, 'value'] : ASSET_FIELDS,
    }),
    ...listFieldChanges(previous, current, { keyPrefix: 'field', fields: PLAN_FIELDS }),
  ];
}
