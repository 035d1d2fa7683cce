// The sizes past which input is refused.

export const LIMITS = {
  nameLength: 200,
  textLength: 5000,
  noteLength: 2000,
  passwordMinLength: 8,
  passwordLength: 200,
  templateItems: 200,
  templateItemLength: 500,
  photos: 5,
  photoLongSide: 2000,
  skipDays: 366,
  skipRanges: 10,
  repeatChanges: 60,
  repeatsAhead: 520,
  catchUpYears: 5,
  holdersListed: 50,
  itemsPerPush: 200,
} as const;
