// A phone has no keyboard shortcuts, and its system opens `tel:` links itself.
export const SHORTCUTS: { keys: string; does: string }[] = [];

export const watchShortcuts = (): (() => void) => () => undefined;

export const claimTelLinks: (() => void) | null = null;
