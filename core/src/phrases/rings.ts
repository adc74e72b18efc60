import type { Bilingual, Ring } from '../rules';

/** `1st`, `2nd`, `11th` */
export function ordinal(count: number): string {
  const suffix = Math.floor(count / 10) % 10 === 1 ? undefined : ['st', 'nd', 'rd'][(count % 10) - 1];
  return `${count}${suffix ?? 'th'}`;
}

export const ringName = (ring: Ring): Bilingual => ({ zh: `${'二三四五六'[ring - 2]}环`, en: `${ordinal(ring)} Ring` });
