import { randomUUID } from 'expo-crypto';

/** A UUID for a new resource or request. Sending the same one again makes a retry safe. */
export function createId(): string {
  return randomUUID();
}
