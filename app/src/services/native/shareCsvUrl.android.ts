import Share from 'react-native-share';

/** React Native's own Share cannot share a file on Android. */
export async function shareCsvUrl(url: string): Promise<void> {
  await Share.open({ url, type: 'text/csv', failOnCancel: false });
}
