// Files that ship with the package. This module and its bundles both lie one folder below the package's root.
import { fileURLToPath } from 'node:url';

export const packageFile = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));
