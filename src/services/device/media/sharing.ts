import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, LocalFile } from './MediaServices';

const grantReadUriPermissionFlag = 1;

function shareFile({ uri, mime }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime });
}

async function openInAndroidApp(file: LocalFile): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mime,
      flags: grantReadUriPermissionFlag,
    });
  } catch {
    // No installed app views this type. The share sheet can still save or send the file.
    await shareFile(file);
  }
}

export const sharing: FileSharing = {
  shareFile,
  // On iOS, the share sheet is the system's "Open in" menu.
  openFile: (file) => (Platform.OS === 'android' ? openInAndroidApp(file) : shareFile(file)),
};
