// A phone app has no title bar.
export function setTitle(_text: string): void {}

export function setTitleAlert(_text: string | null): void {}
