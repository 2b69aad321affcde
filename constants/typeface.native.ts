// Names a weight of Inter for the phones, which take one family and no fallback list.
export const typeface = (weight: number) => `Inter-${weight}`;
