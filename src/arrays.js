export const sumItems = (items, getValue = item => item) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a Map from each key to its items, in their original order. */
export const groupItems = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

/** Splits `items` into consecutive batches whose total weight is at most `maxWeight`. */
export const splitIntoBatches = (items, maxWeight, getWeight = () => 1) => {
  const batches = [];
  let weight = Infinity;
  for (const item of items) {
    const itemWeight = getWeight(item);
    if (weight + itemWeight > maxWeight) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1).push(item);
    weight += itemWeight;
  }
  return batches;
};
