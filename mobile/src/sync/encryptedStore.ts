import type { Services } from '@/services/types';
import { Mutex } from '@/utils/mutex';

const ENCRYPTION_KEY_NAME = 'quadrario.encryptionKey';
const ROW_KEY_PREFIX = 'quadrario.data.';

/** Android's AsyncStorage cannot read a row of about 2 MB. Base64 takes one byte a character. */
const MAX_ROW_LENGTH = 900_000;

export interface StoredValue {
  name: string;
  formatVersion: number;
  /** True when the server has no copy, so an unreadable value must not be treated as missing. */
  isIrreplaceable?: boolean;
}

function getRowKey(name: string, rowIndex: number): string {
  return `${ROW_KEY_PREFIX}${name}.${rowIndex}`;
}

/** The first row starts with the row count, so a small value is one row and one atomic write. */
function splitIntoRows(name: string, ciphertext: string): [string, string][] {
  const rowCount = Math.ceil(ciphertext.length / MAX_ROW_LENGTH);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const chunk = ciphertext.slice(rowIndex * MAX_ROW_LENGTH, (rowIndex + 1) * MAX_ROW_LENGTH);
    return [getRowKey(name, rowIndex), rowIndex === 0 ? `${rowCount}:${chunk}` : chunk];
  });
}

/** JSON values in the key-value store, encrypted with a key held in the secret store. */
export class EncryptedStore {
  private readonly mutex = new Mutex();
  private encryptionKey: string | null = null;

  constructor(
    private readonly services: Pick<Services, 'cipher' | 'keyValueStore' | 'secretStore'>,
  ) {}

  /**
   * Returns null for a missing value, and for a replaceable one that is corrupt or has another
   * `formatVersion`. Any other failure rejects, so that the caller does not overwrite the value.
   */
  readValue<Data>({ name, formatVersion, isIrreplaceable }: StoredValue): Promise<Data | null> {
    return this.mutex.runExclusive(async () => {
      const ciphertext = await this.readCiphertext(name);
      if (ciphertext === null) return null;
      const key = await this.getEncryptionKey();
      try {
        const envelope = JSON.parse(await this.services.cipher.decrypt(ciphertext, key));
        if (envelope.formatVersion !== formatVersion) {
          throw new Error(
            `${name} has formatVersion ${envelope.formatVersion}, expected ${formatVersion}`,
          );
        }
        return envelope.data as Data;
      } catch (error) {
        if (isIrreplaceable) throw error;
        return null;
      }
    });
  }

  writeValue({ name, formatVersion }: StoredValue, data: unknown): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { cipher, keyValueStore } = this.services;
      const plaintext = JSON.stringify({ formatVersion, data });
      const ciphertext = await cipher.encrypt(plaintext, await this.getEncryptionKey());
      const rows = new Map(splitIntoRows(name, ciphertext));
      await keyValueStore.multiSet([...rows]);
      await this.removeRows((key) => key.startsWith(`${ROW_KEY_PREFIX}${name}.`) && !rows.has(key));
    });
  }

  /** Deletes the key first, which makes every row unreadable even if the app is then killed. */
  eraseAll(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.encryptionKey = null;
      await this.services.secretStore.deleteSecret(ENCRYPTION_KEY_NAME);
      await this.removeRows((key) => key.startsWith(ROW_KEY_PREFIX));
    });
  }

  private async readCiphertext(name: string): Promise<string | null> {
    const { keyValueStore } = this.services;
    const firstRow = await keyValueStore.getItem(getRowKey(name, 0));
    if (firstRow === null) return null;
    const [rowCount, firstChunk] = firstRow.split(':');
    const otherChunks = await Promise.all(
      Array.from({ length: Number(rowCount) - 1 }, (_, index) =>
        keyValueStore.getItem(getRowKey(name, index + 1)),
      ),
    );
    return [firstChunk, ...otherChunks].join('');
  }

  private async removeRows(shouldRemove: (key: string) => boolean): Promise<void> {
    const { keyValueStore } = this.services;
    const keys = (await keyValueStore.getAllKeys()).filter(shouldRemove);
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  private async getEncryptionKey(): Promise<string> {
    const { cipher, secretStore } = this.services;
    this.encryptionKey ??= await secretStore.getSecret(ENCRYPTION_KEY_NAME);
    if (this.encryptionKey === null) {
      const key = await cipher.generateKey();
      await secretStore.setSecret(ENCRYPTION_KEY_NAME, key);
      this.encryptionKey = key;
    }
    return this.encryptionKey;
  }
}
