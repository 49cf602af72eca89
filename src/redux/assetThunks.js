import { selectAssets } from './recordSelectors';
import { saveRecord } from './recordThunks';

/** Saves the asset, giving each new allocation an id. A new primary home replaces the former. */
export function saveAsset(asset) {
  return async (dispatch, getState, { services }) => {
    const allocations = asset.allocations.map((allocation) => ({
      ...allocation,
      id: allocation.id ?? services.createId(),
    }));
    const formerHomes = asset.isPrimaryHome
      ? selectAssets(getState()).filter((other) => other.isPrimaryHome && other.id !== asset.id)
      : [];
    // The asset is written last, so that a retry after a failed write cannot create it twice.
    for (const formerHome of formerHomes) {
      await dispatch(saveRecord('asset', { ...formerHome, isPrimaryHome: false }));
    }
    await dispatch(saveRecord('asset', { ...asset, allocations }));
  };
}
