import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from '../types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const fileSharer: FileSharer = {
  deleteSharedFiles,

  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      // Android resolves when the chooser closes, possibly before the receiving app reads the file.
      if (Platform.OS !== 'android') file.delete();
    }
  },
};
