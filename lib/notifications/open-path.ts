// Opens the screen that a notification names by its URL.
import { placeAt } from '@/lib/navigation/linking';
import { open } from '@/lib/navigation/navigate';

export const openPath = (path: string): void => open(placeAt(path));
