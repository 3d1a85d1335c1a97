/** A file from outside the app. Neither its name nor its URI tells its format. */
export interface ExternalFile {
  uri: string;
  name: string | null;
}

export interface PickRequest {
  mediaKinds: ('image' | 'video')[];
  maxCount: number;
}

/** `granted` includes limited access, and systems whose picker needs no permission. */
export type PhotoAccess = 'undetermined' | 'granted' | 'denied';

/** The pickers return the original bytes, or an empty list when the user cancels. */
export interface MediaPicker {
  /** True on Android, where the system zeroes the GPS coordinates of a picked file. */
  redactsLocation: boolean;
  getPhotoAccess(): Promise<PhotoAccess>;
  requestPhotoAccess(): Promise<PhotoAccess>;
  pickFromPhotos(request: PickRequest): Promise<ExternalFile[]>;
  /** May return more than `maxCount` files, and files of any kind. */
  pickFromFiles(request: PickRequest): Promise<ExternalFile[]>;
  /** Deletes the copies that the system made for these files. Never touches a user's original. */
  discardCopies(files: ExternalFile[]): Promise<void>;
}

export interface IncomingShareReader {
  /** Returns the image and video files that were shared into the app and not yet cleared. Never a web address. */
  getSharedFiles(): ExternalFile[];
  /** Forgets the shared files and deletes the system's copies of them. */
  clearSharedFiles(): void;
}

/** The last segment of `uri` is `name`. */
export interface OutgoingFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Failures: `not-enough-space` and `save-failed`. */
export interface FileExporter {
  /** Imports the file's bytes unchanged, with add-only access. Throws `save-denied` without it. */
  saveToPhotos(file: OutgoingFile): Promise<void>;
  /** Asks where to save, and never overwrites. Returns false when the user cancels. */
  saveToFiles(files: OutgoingFile[]): Promise<boolean>;
  /** Opens one share sheet. The receiver may read the files after this resolves. */
  shareFiles(files: OutgoingFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}
