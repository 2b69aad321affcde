// Names a sign-in that gave no name of its own, so that it can be told apart in the list of devices.
import type { Request } from 'express';

// In this order, since each one's user agent also mentions those after it.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac OS/,
  Linux: /Linux/,
};

export function deviceNameOf(request: Request): string {
  const agent = request.get('user-agent') ?? '';
  const names = [BROWSERS, SYSTEMS].map((kinds) => Object.entries(kinds).find(([, mark]) => mark.test(agent))?.[0]);
  return names.filter(Boolean).join(' on ') || 'Unnamed device';
}
