export type PickedFile = {
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
};

export interface BackupFiles {
  /** Writes the file and opens the share sheet on it. */
  share(name: string, text: string): Promise<void>;
  /** Lets the person choose a file of any reported type. Null if they cancel. */
  pick(): Promise<PickedFile | null>;
  /** Removes every copy that sharing or picking left in the app's cache. */
  clearCache(): void;
}
