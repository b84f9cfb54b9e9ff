import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

import type { CrashReporter } from '@/services/types';
import { createRequiredContext } from '@/utils/createRequiredContext';

import type { EncryptedStore, StoredValue } from './encryptedStore';

const STORED_PREFERENCES: StoredValue = { name: 'preferences', formatVersion: 1 };

type PreferenceValues = Record<string, unknown>;

/** Small JSON values that stay on the device until its data is erased. */
export class Preferences {
  readonly values = createStore<PreferenceValues>(() => ({}));

  constructor(
    private readonly storage: EncryptedStore,
    private readonly crashReporter: CrashReporter,
  ) {}

  async loadValues(): Promise<void> {
    const values = await this.storage.readValue<PreferenceValues>(STORED_PREFERENCES);
    this.values.setState(values ?? {}, true);
  }

  setValue(key: string, value: unknown): void {
    this.values.setState({ [key]: value });
    this.storage
      .writeValue(STORED_PREFERENCES, this.values.getState())
      .catch(this.crashReporter.reportError);
  }
}

export const [PreferencesContext, usePreferences] =
  createRequiredContext<Preferences>('PreferencesContext');

export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const preferences = usePreferences();
  const value = useStore(preferences.values, (values) => values[key] as Value | undefined);
  const setValue = useCallback(
    (nextValue: Value) => preferences.setValue(key, nextValue),
    [preferences, key],
  );
  return [value ?? defaultValue, setValue];
}
