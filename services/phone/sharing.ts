export interface Sharing {
  /** Opens the system's share sheet. */
  sharePdf(pdf: Blob, fileName: string): Promise<void>;
}
