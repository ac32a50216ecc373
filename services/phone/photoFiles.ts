/** The resized JPEGs that a user's reports refer to, each named by its SHA-256. */
export interface PhotoFiles {
  /**
   * Stores the image at `sourceUri` as an upright JPEG within the size limit, on white where it is
   * transparent. Deletes that temporary file, and returns the JPEG's hash.
   */
  importPhoto(userId: string, sourceUri: string): Promise<string>;
  /** A URI for display, or null when the file is missing. It is not stable, so never store it. */
  getPhotoUri(userId: string, hash: string): Promise<string | null>;
  /** The file as a multipart part, or null when it is missing. */
  readPhoto(userId: string, hash: string): Promise<Blob | null>;
  listPhotos(userId: string): Promise<string[]>;
  /** Gives an existing file to another user. */
  movePhoto(userId: string, hash: string, newUserId: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto(userId: string, hash: string): Promise<void>;
}
