import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../../phone/sharing';

export const expoSharing: Sharing = {
  async sharePdf(pdf, fileName) {
    // React Native's Blob has no `arrayBuffer` method.
    const bytes = new Uint8Array(await new Response(pdf).arrayBuffer());
    // Left in the cache, because the receiving app may read it after the share sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
