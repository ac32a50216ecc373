// The message that a worker receives. All text is already formatted, so workers load no schemas.

export interface PrintablePhoto {
  /** Null when the report's photos are too large to embed them all. */
  full: Uint8Array | null;
  thumbnail: Uint8Array;
}

/** A short answer under its label. */
export interface Reading {
  label: string;
  text: string;
  isFlagged: boolean;
}

export interface Fact {
  label: string;
  text: string;
  detail: string;
}

export interface Notice {
  type: 'flag' | 'correction' | 'void';
  text: string;
}

interface BlockContents {
  heading: { text: string };
  label: { text: string };
  paragraph: { text: string; isFlagged: boolean };
  readings: { readings: Reading[] };
  checklist: { items: { text: string; isTicked: boolean }[] };
  table: { columns: { title: string; isNumeric: boolean; isWide: boolean }[]; rows: string[][] };
  photos: { photos: PrintablePhoto[] };
  signature: {
    statement: string;
    caption: string;
    path: string;
    viewBox: string;
    strokeWidth: number;
  };
}

type BlockType = keyof BlockContents;
export type PdfBlock<Type extends BlockType = BlockType> = {
  [Each in Type]: { type: Each } & BlockContents[Each];
}[Type];

export interface PdfContent {
  fileName: string;
  /** Tells a screen reader how to pronounce the text. */
  language: string;
  paperSize: 'A4' | 'LETTER';
  company: { name: string; details: string; logo: Uint8Array | undefined };
  reportName: string;
  date: string;
  title: string;
  facts: Fact[];
  notices: Notice[];
  blocks: PdfBlock[];
  footer: string;
  /** Contains `{page}` and `{count}`. */
  pageNumberPattern: string;
}
