// How this browser appears in the list of signed-in devices.
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  FxiOS: 'Firefox',
  CriOS: 'Chrome',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  CrOS: 'ChromeOS',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

/** The order matters: Edge also claims to be Chrome, and Chrome to be Safari. */
const firstOf = (names: Record<string, string>) =>
  Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];

export const deviceName = (): string => `${firstOf(BROWSERS) ?? 'Browser'} on ${firstOf(SYSTEMS) ?? 'a computer'}`;
