/** Consecutive groups of `size`. The last may be shorter. */
export const inGroupsOf = <Item>(size: number, items: Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
