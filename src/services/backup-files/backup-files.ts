export type PickedFile = {
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
};

export type PickedFolder = {
  /** Adds a whole file or none. */
  write(name: string, text: string): Promise<void>;
};

export type ExportFault =
  | 'diskFull'
  | 'fileNotWritten'
  | 'sheetNotOpened'
  | 'pickerNotOpened'
  | 'folderNotWritten';

/** How sharing, picking a folder and writing to one fail. */
export class ExportError extends Error {
  constructor(
    readonly fault: ExportFault,
    cause: unknown
  ) {
    super(fault, { cause });
  }
}

export interface BackupFiles {
  /** Writes the file and opens the share sheet on it. A cancelled sheet ends like any other. */
  share(name: string, text: string): Promise<void>;
  /** There only where the share sheet cannot save a file. Null if the person cancels. */
  pickFolder?(): Promise<PickedFolder | null>;
  /** Lets the person choose a file of any reported type. Null if they cancel. */
  pick(): Promise<PickedFile | null>;
  /** Removes every copy that sharing or picking left in the app's cache. */
  clearCache(): void;
}
