import type { Language } from '../rules';

const UNITS = {
  zh: { metres: '米', kilometres: '公里', minutes: '分钟', hours: '小时' },
  en: { metres: 'm', kilometres: 'km', minutes: 'min', hours: 'h' },
};

const roundTo = (value: number, step: number): number => Math.round(value / step) * step;

/** `80 m`, `1.2 km`, `126 km`. No finer than a phone's position is. */
export function formatDistance(metres: number, lang: Language): string {
  const rounded = roundTo(Math.max(0, metres), 10);
  if (rounded < 1000) return `${rounded} ${UNITS[lang].metres}`;
  const kilometres = roundTo(metres, 100) / 1000;
  return `${kilometres.toFixed(kilometres < 100 ? 1 : 0)} ${UNITS[lang].kilometres}`;
}

/** `25 min`, `1 h 5 min`. Any time left at all is at least a minute. */
export function formatDuration(seconds: number, lang: Language): string {
  const total = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const hours = `${Math.floor(total / 60)} ${UNITS[lang].hours}`;
  const minutes = `${total % 60} ${UNITS[lang].minutes}`;
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** A round figure for a Mandarin voice: `500米`, `1.5公里`. */
export function spokenDistance(metres: number): string {
  const rounded = Math.max(10, roundTo(metres, metres < 100 ? 10 : 50));
  if (rounded < 1000) return `${rounded}米`;
  const kilometres = roundTo(metres, metres < 10_000 ? 100 : 1000) / 1000;
  // Some voices read a lone 2 as 二, which nobody says before a unit.
  return `${kilometres === 2 ? '两' : kilometres}公里`;
}
