import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Most desktop browsers have no share sheet. */
export const canShareText = Platform.OS !== 'web' || 'share' in navigator;

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const closedByUser = error instanceof Error && error.name === 'AbortError';
    if (!closedByUser) throw error;
  }
}
