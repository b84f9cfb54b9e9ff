import type { ResourceKey } from 'i18next';

const OTHER_SUFFIX = '_other';

/**
 * Returns `resource` with `_zero` and `_many` keys defaulting to each `_other` key.
 * CLDR puts 0 in Portuguese's singular category ("0 reserva"), which reads as a mistake, and
 * exact millions in a category whose text equals the plural.
 */
export function addDefaultPluralForms<Resource extends ResourceKey>(resource: Resource): Resource {
  if (typeof resource === 'string' || Array.isArray(resource)) return resource;

  const defaults: Record<string, ResourceKey> = {};
  const entries: Record<string, ResourceKey> = {};
  for (const [key, value] of Object.entries<ResourceKey>(resource)) {
    entries[key] = addDefaultPluralForms(value);
    if (key.endsWith(OTHER_SUFFIX)) {
      const baseKey = key.slice(0, -OTHER_SUFFIX.length);
      defaults[`${baseKey}_zero`] = value;
      defaults[`${baseKey}_many`] = value;
    }
  }
  return { ...defaults, ...entries } as Resource;
}
