/** Caches `buildValue(item)` for as long as the object `item` exists. */
export const memoizeByIdentity = (buildValue) => {
  const cache = new WeakMap();
  return (item) => {
    let value = cache.get(item);
    if (value === undefined) {
      value = buildValue(item);
      cache.set(item, value);
    }
    return value;
  };
};
