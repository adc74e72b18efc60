import { InputError, quoted } from '../inputError';
import { wordFinder } from './readWord';

export interface Column {
  /** Other names that people and programs give it. */
  aliases?: readonly string[];
  required?: boolean;
}
export type Columns<Name extends string> = Readonly<Record<Name, Column>>;

export const columnNames = <Name extends string>(columns: Columns<Name>): Name[] => Object.keys(columns) as Name[];

/** Makes the function that finds the column which a heading stands for. */
export function columnFinder<Name extends string>(columns: Columns<Name>): (heading: string) => Name | undefined {
  const aliases = columnNames(columns).map((name) => [name, columns[name].aliases ?? []]);
  return wordFinder<Name>(Object.fromEntries(aliases));
}

/** Refuses two headings for one column, since either might be the one that was meant. */
export function checkDistinct(headings: readonly string[], names: readonly (string | undefined)[]): void {
  const repeat = names.findIndex((name, index) => name && names.indexOf(name) < index);
  if (repeat < 0) return;
  const first = headings[names.indexOf(names[repeat])];
  throw new InputError(`${quoted(first)} and ${quoted(headings[repeat])} both stand for ${names[repeat]}. Keep one.`);
}
