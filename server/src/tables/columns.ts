import { InputError, quoted } from '../inputError';

export interface Column {
  /** Other names that people and programs give it. */
  aliases?: readonly string[];
  required?: boolean;
}
export type Columns<Name extends string> = Readonly<Record<Name, Column>>;

/** Reduces `Valid From`, `valid_from` and `ＶａｌｉｄＦｒｏｍ` to one spelling. */
export const plainWord = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const columnNames = <Name extends string>(columns: Columns<Name>): Name[] => Object.keys(columns) as Name[];

/** Makes the function that finds the column which a heading stands for. */
export function columnFinder<Name extends string>(columns: Columns<Name>): (heading: string) => Name | undefined {
  const names = new Map(
    columnNames(columns).flatMap((name) =>
      [name, ...(columns[name].aliases ?? [])].map((spelling) => [plainWord(spelling), name] as const),
    ),
  );
  return (heading) => names.get(plainWord(heading));
}

/** Refuses two headings for one column, since either might be the one that was meant. */
export function checkDistinct(headings: readonly string[], names: readonly (string | undefined)[]): void {
  const repeat = names.findIndex((name, index) => name && names.indexOf(name) < index);
  if (repeat < 0) return;
  const first = headings[names.indexOf(names[repeat])];
  throw new InputError(`${quoted(first)} and ${quoted(headings[repeat])} both stand for ${names[repeat]}. Keep one.`);
}
