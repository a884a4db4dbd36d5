import { shareAsync } from 'expo-sharing';
import { Platform, Share, type ShareContent } from 'react-native';
import type { ShareOutcome, ShareSheet } from '@/services/ports/system';

async function shareOnIos(content: ShareContent): Promise<ShareOutcome> {
  return (await Share.share(content)).action === Share.sharedAction ? 'completed' : 'dismissed';
}

// expo-sharing drops iOS's answer, which React Native's own sheet passes on.
const iosSheet: ShareSheet = {
  shareFile: ({ uri }) => shareOnIos({ url: uri }),
  shareText: (message) => shareOnIos({ message }),
};

// React Native's sheet sends no files on Android, and calls every share completed.
const androidSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: name }).then(() => 'unknown'),
  shareText: (message) => Share.share({ message }).then(() => 'unknown'),
};

export const shareSheet = Platform.OS === 'ios' ? iosSheet : androidSheet;
