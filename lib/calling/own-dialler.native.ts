// A phone's own dialler, which reaches emergency services with no data and tells them where the caller is.
import { Linking } from 'react-native';

export const ownDialler: ((digits: string) => Promise<void>) | null = (digits) => Linking.openURL(`tel:${digits}`);
