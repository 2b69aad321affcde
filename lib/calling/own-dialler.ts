// A browser has no dialler of its own that can be counted on in an emergency.
export const ownDialler: ((digits: string) => Promise<void>) | null = null;
