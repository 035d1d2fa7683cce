// How much the user has enlarged text. A browser applies that only to sizes given in rem.
const DEFAULT_REM = 16;

export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;

export function textSize(size: number, mostScale?: number | null): string {
  const inRem = `${size / DEFAULT_REM}rem`;
  return mostScale ? `min(${inRem}, ${size * mostScale}px)` : inRem;
}
