import { Share } from 'react-native';

/** The iOS implementation. Metro resolves shareFileUrl.android.ts for Android. */
export async function shareFileUrl(url: string, _mimeType: string): Promise<void> {
  await Share.share({ url });
}
