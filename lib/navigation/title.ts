// The browser tab's title: the screen's name, unless something needs attention.
const PRODUCT = 'Cloud Phone System';

let screen = '';
let alert: string | null = null;

function draw(): void {
  document.title = alert ?? (screen ? `${screen} · ${PRODUCT}` : PRODUCT);
}

export function setTitle(text: string): void {
  screen = text;
  draw();
}

export function setTitleAlert(text: string | null): void {
  alert = text;
  draw();
}
