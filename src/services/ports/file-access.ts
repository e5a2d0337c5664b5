export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileAccess {
  /** Hands a JSON file to the share sheet. It cannot tell whether the user saved it. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave in the app's cache. */
  deleteTemporaryFiles(): Promise<void>;
}
