import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './types';

export function createSharing(): Sharing {
  const folder = new Directory(Paths.cache, 'shared');

  function forgetFiles(): void {
    if (folder.exists) folder.delete();
  }

  return {
    forgetFiles,
    async share({ name, mimeType, bytes }) {
      // On Android the receiving app may read the file long after the sheet has closed, so it is
      // cleared before the next share and not after this one.
      forgetFiles();
      folder.create();
      const file = new File(folder, name);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
