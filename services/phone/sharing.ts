/** Each method opens the system's share sheet. */
export interface Sharing {
  shareText(text: string, title: string): Promise<void>;
  sharePdf(pdf: Blob, fileName: string): Promise<void>;
}
