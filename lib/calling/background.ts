// What a platform needs for calls to work behind other apps. iOS keeps an app with a call running by itself.

/** Call at start-up, since a push may start the app with no screen. */
export function prepareForBackground(): void {}

/** Keeps timers running in the background while `on`. */
export function keepRunning(_on: boolean): void {}
