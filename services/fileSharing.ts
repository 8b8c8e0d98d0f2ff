export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  /** How `content` encodes the file's bytes. */
  encoding: 'utf8' | 'base64';
}

export interface FileSharing {
  /** Opens the share sheet. Also resolves if the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copy that the last share left on the phone, if there is one. */
  deleteSharedFile(): Promise<void>;
}
