import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { FileViewer } from '../../phone/fileViewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** A link in the file is outside the whitelist, so the system's browser opens it. */
function InlineView({ uri }: { uri: string }) {
  return <WebView source={{ uri }} originWhitelist={['file://*']} javaScriptEnabled={false} />;
}

async function openInOtherApp(uri: string, contentType: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: contentType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** Android's web view cannot display a PDF. */
export const nativeFileViewer: FileViewer =
  Platform.OS === 'ios' ? { InlineView } : { openInOtherApp };
