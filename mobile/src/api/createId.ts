import { randomUUID } from 'expo-crypto';

/**
 * A UUID for a new resource or request. Sending the same one again makes a retry safe. It is a
 * version 7 UUID, because ids in time order keep the database's index writes on few pages.
 */
export function createId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  const bitsAfterVersion = randomUUID().slice(15);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${bitsAfterVersion}`;
}
