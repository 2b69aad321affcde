// The mark, on a square of 64: a cloud with the sound of a voice in it.

export const LOGO = {
  ground: '#0057FF',
  cloud: 'M20.5 47a11.5 11.5 0 0 1-2.1-22.8 14.6 14.6 0 0 1 27.9 2.1A10.5 10.5 0 0 1 44.5 47Z',
  voice: 'M23 34v3M29 28v13M35 31v8M41 34.5v2',
};
