/**
 * Returns the entries of `values` that differ from `original`, for a PATCH that leaves another
 * device's edits to the other fields in place. Values must be JSON.
 */
export function pickChangedFields<Values extends object>(
  original: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
