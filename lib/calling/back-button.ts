// A browser's Back button belongs to its history.
export function onBackButton(_listener: () => void): () => void {
  return () => undefined;
}
