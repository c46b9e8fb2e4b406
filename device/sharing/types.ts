export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type Sharing = {
  /** Offers the file in the system's share sheet. */
  share(file: SharedFile): Promise<void>;
};
