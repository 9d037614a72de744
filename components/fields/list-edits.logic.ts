export const removedAt = <Item>(items: Item[], index: number) => items.filter((_, other) => other !== index);

/** An index past the end appends. */
export const replacedAt = <Item>(items: Item[], index: number, item: Item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index + 1),
];
