import { Share } from 'react-native';

/** The iOS implementation. Metro resolves shareCsvUrl.android.ts for Android. */
export async function shareCsvUrl(url: string): Promise<void> {
  await Share.share({ url });
}
