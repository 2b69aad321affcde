// The phone app is updated by its store.
import { create } from 'zustand';

export const useUpdate = create(() => ({ ready: false }));

export function applyUpdate(): void {}

export function watchForUpdates(): void {}
