import type { Tags } from '../pack';

/** Looks tags up in rows written as `key=value|value`, or as `key` for any value. The first row that fits decides. */
export function tagTable<Value>(
  rows: readonly (readonly [tag: string, value: Value])[],
): (tags: Tags) => Value | undefined {
  const byKey = new Map<string, { row: number; values?: (string | undefined)[] }[]>();
  rows.forEach(([tag], row) => {
    const [key, values] = tag.split('=');
    byKey.set(key, [...(byKey.get(key) ?? []), { row, values: values?.split('|') }]);
  });
  // An element has far fewer tags than a table has rows.
  return (tags) => {
    let first = rows.length;
    for (const key in tags) {
      const fitting = byKey.get(key)?.find(({ values }) => values?.includes(tags[key]) ?? true);
      first = Math.min(first, fitting?.row ?? first);
    }
    return rows.at(first)?.[1];
  };
}
