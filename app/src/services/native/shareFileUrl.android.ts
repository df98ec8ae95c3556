import Share from 'react-native-share';

/** React Native's own Share cannot share a file on Android. */
export async function shareFileUrl(url: string, mimeType: string): Promise<void> {
  await Share.open({ url, type: mimeType, failOnCancel: false });
}
