/** Caches `computeValue(object)` for as long as `object` lives. Neither may be mutated. */
export function memoizeByReference(computeValue) {
  const valuesByObject = new WeakMap();
  return (object) => {
    if (!valuesByObject.has(object)) valuesByObject.set(object, computeValue(object));
    return valuesByObject.get(object);
  };
}
