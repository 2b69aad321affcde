// Opens the screen that a notification names by its URL.
import { open } from '@/lib/navigation/navigate';
import { ROUTE_NAMES, ROUTES } from '@/lib/navigation/routes';

export function openPath(path: string): void {
  const parts = path.replace(/^\/app\//, '').split('/');
  for (const name of ROUTE_NAMES) {
    const pattern = ROUTES[name].path.split('/');
    if (pattern.length !== parts.length || !pattern.every((part, at) => part.startsWith(':') || part === parts[at]))
      continue;
    const params = pattern.flatMap((part, at) =>
      part.startsWith(':') ? [[part.slice(1), decodeURIComponent(parts[at] ?? '')]] : [],
    );
    return open({ name, params: Object.fromEntries(params) });
  }
}
