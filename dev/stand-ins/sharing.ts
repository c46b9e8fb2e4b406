import type { SharedFile, Sharing } from '@/device/sharing/types';

export type StandInSharing = Sharing & { shared: SharedFile[] };

export function createStandInSharing(onShare?: (file: SharedFile) => void): StandInSharing {
  const shared: SharedFile[] = [];
  return {
    shared,
    async share(file) {
      shared.push(file);
      onShare?.(file);
    },
    forgetFiles: () => shared.splice(0),
  };
}
