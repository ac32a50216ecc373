// The message that a worker receives. All text is already formatted, so workers load no schemas.

export interface LabelledText {
  label: string;
  /** Empty for an unanswered field. */
  text: string;
}

export interface PrintablePhoto {
  /** Null when the report's photos are too large to embed them all. */
  full: Uint8Array | null;
  thumbnail: Uint8Array;
}

export interface PhotoAnswer {
  label: string;
  photos: PrintablePhoto[];
  /** Says how many photos are missing. Empty when none is. */
  notice: string;
}

export interface SignatureAnswer {
  label: string;
  path: string;
  viewBox: string;
  strokeWidth: number;
}

export type PdfAnswer = LabelledText | PhotoAnswer | SignatureAnswer;

export interface PdfContent {
  fileName: string;
  paperSize: 'A4' | 'LETTER';
  company: { name: string; details: string; logo: Uint8Array | undefined };
  reportNumber: number;
  title: string;
  headingRows: LabelledText[];
  answers: PdfAnswer[];
}
