import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../../phone/sharing';

export const expoSharing: Sharing = {
  async shareText(message, title) {
    await Share.share({ message, title }, { subject: title });
  },

  async sharePdf(pdf, fileName) {
    // React Native's Blob has no `arrayBuffer` method.
    const bytes = new Uint8Array(await new Response(pdf).arrayBuffer());
    // Left to `deleteTemporaryFiles`: the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
