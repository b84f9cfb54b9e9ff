import type { Customer } from '@/api/types';
import { extractNationalDigits, normalizePhone } from '@/utils/phone';
import {
  compareSortKeys,
  createSortKey,
  normalizeSearchText,
  splitSearchTerms,
} from '@/utils/textSearch';

interface SearchEntry {
  customer: Customer;
  sortKey: string;
  /** The normalized name with a space before each word, so that ` ana` matches a word's start. */
  words: string;
  nationalDigits: string;
}

export type SearchIndex = readonly SearchEntry[];

// Cached rows keep their identity while unchanged, so a sync normalizes only the changed names.
const entryCache = new WeakMap<Customer, SearchEntry>();
const indexCache = new WeakMap<readonly Customer[], SearchIndex>();

function getSearchEntry(customer: Customer): SearchEntry {
  const entry = entryCache.get(customer) ?? {
    customer,
    sortKey: createSortKey(customer.name),
    words: ` ${normalizeSearchText(customer.name)}`,
    nationalDigits: extractNationalDigits(customer.phone) ?? '',
  };
  entryCache.set(customer, entry);
  return entry;
}

/** Returns `customers` sorted by name and prepared for `searchCustomers`, once per array. */
export function getSearchIndex(customers: readonly Customer[]): SearchIndex {
  const index =
    indexCache.get(customers) ??
    customers
      .map(getSearchEntry)
      .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey));
  indexCache.set(customers, index);
  return index;
}

export function isPhoneQuery(query: string): boolean {
  return /^[\d ]+$/.test(normalizeSearchText(query));
}

/** The digits as typed, without a dialing prefix, and as a complete number would be stored. */
function listPhoneFragments(query: string): string[] {
  return [
    query.replace(/\D/g, ''),
    extractNationalDigits(query),
    extractNationalDigits(normalizePhone(query).phone ?? ''),
  ].filter((fragment): fragment is string => Boolean(fragment));
}

/**
 * Returns the customers that match every term of `query`, by name. Those matched at the start of
 * a word come first: "ana" lists Ana before Adriana.
 */
export function searchCustomers(index: SearchIndex, query: string): Customer[] {
  const terms = splitSearchTerms(query);
  const wordStarts = terms.map((term) => ` ${term}`);
  const phoneFragments = isPhoneQuery(query) ? listPhoneFragments(query) : null;
  const wordStartMatches: Customer[] = [];
  const otherMatches: Customer[] = [];

  for (const { customer, words, nationalDigits } of index) {
    if (wordStarts.every((wordStart) => words.includes(wordStart))) {
      wordStartMatches.push(customer);
    } else if (
      phoneFragments
        ? phoneFragments.some((fragment) => nationalDigits.includes(fragment))
        : terms.every((term) => words.includes(term) || nationalDigits.includes(term))
    ) {
      otherMatches.push(customer);
    }
  }
  return wordStartMatches.concat(otherMatches);
}
