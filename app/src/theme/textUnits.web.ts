const DEFAULT_ROOT_PX = 16;
const rootPx = parseFloat(getComputedStyle(document.documentElement).fontSize);

export const textScale = (): number => rootPx / DEFAULT_ROOT_PX;

/** Only rem follows the browser's text size. React Native's types do not know that the web accepts it. */
export const scalable = (points: number): number => `${points / DEFAULT_ROOT_PX}rem` as unknown as number;

export const withSystemFallback = (family: string): string =>
  `${family}, "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", system-ui, sans-serif`;
