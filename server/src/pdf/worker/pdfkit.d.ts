// Parts of PDFKit's API that @types/pdfkit lacks.
import type { Font } from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    interface OpenedImage {
      width: number;
      height: number;
      /** The EXIF orientation, 1 to 8. */
      orientation: number;
    }

    interface PDFFont {
      font(source: Font, size: number): this;
    }

    interface PDFImage {
      openImage(source: Uint8Array): OpenedImage;
      image(source: OpenedImage, x: number, y: number, options: ImageOption): this;
    }
  }
}
