export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type Sharing = {
  /** Offers the file in the system's share sheet. */
  share(file: SharedFile): Promise<void>;
  /** Erases the copy that the last share left on the phone. */
  forgetFiles(): void;
};
