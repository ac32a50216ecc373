import type { Sharing } from '@/services/phone/sharing';

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  async sharePdf(pdf, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(pdf);
    link.download = fileName;
    link.click();
  },
};
