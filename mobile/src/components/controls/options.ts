import type { IconName } from '../content/Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Second line, shown in sheets. */
  description?: string;
  icon?: IconName;
  disabled?: boolean;
  destructive?: boolean;
}

/** Returns `values` without `value` when it is present, and with it appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
