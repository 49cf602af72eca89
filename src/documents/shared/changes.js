import isEqual from 'fast-deep-equal';

import { STATE_NAMES } from '../../constants/regions';
import { indexById } from '../../lib/collections';

export function createChange(key, params = {}) {
  return { textKey: `changes:${key}`, params };
}

/** Matches two lists by `id`. `retained` holds `[previousItem, currentItem]` pairs. */
export function diffById(previousItems, currentItems) {
  const previousById = indexById(previousItems);
  const currentById = indexById(currentItems);
  return {
    added: currentItems.filter((item) => !previousById.has(item.id)),
    removed: previousItems.filter((item) => !currentById.has(item.id)),
    retained: currentItems
      .filter((item) => previousById.has(item.id))
      .map((item) => [previousById.get(item.id), item]),
  };
}

export function listNameChanges(previousName, name) {
  return previousName === name ? [] : [createChange('renamed', { previousName, name })];
}

export function listRegionChanges(previousRegion, region) {
  if (previousRegion === region) return [];
  const state = STATE_NAMES[region];
  return [state ? createChange('region', { state }) : createChange('regionUnsupported')];
}

/** Returns the change `${keyPrefix}.${field}` for each of `fields` that differs. */
export function listFieldChanges(previous, current, { keyPrefix, fields, params }) {
  return fields
    .filter((field) => !isEqual(previous[field], current[field]))
    .map((field) => createChange(`${keyPrefix}.${field}`, params));
}
