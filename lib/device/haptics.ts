// A website gives no haptic feedback.
export type Haptic = 'light' | 'medium' | 'success' | 'warning';

export function haptic(_kind: Haptic): void {}
