import type { Language } from '@bjnav/core/rules';

export type Catalog<T> = Record<Language, T>;

/** The English sets the shape, so a missing or extra Chinese entry is a type error. */
export const defineStrings = <T>(catalog: { en: T; zh: NoInfer<T> }): Catalog<T> => catalog;
