// A write carries only what the user changed, so that it can't undo a colleague's edit.
import equal from 'fast-deep-equal';

/** `before` is the record as it was when the form opened, not as it is now. */
export function changedFields<Fields extends object>(
  before: Partial<Fields> | undefined,
  after: Fields
): Partial<Fields> {
  const entries = Object.entries(after).filter(
    ([key, value]) => !before || !equal(before[key as keyof Fields], value)
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
