export interface KeyValueStorage {
  /** Resolves to null if `key` is absent. Rejects for a value above about 2 MB. */
  getItem(key: string): Promise<string | null>;
  /** Writes all of `items` in one transaction, or none of them. */
  setItems(items: Record<string, string>): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's document pickers. */
export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Asks where to save and never replaces a file. Resolves to false if the user cancels. */
  saveJsonFile(fileName: string, text: string): Promise<boolean>;
}
