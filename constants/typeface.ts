// Names a weight of Inter for the website, where the system's font stands in until it has loaded.
export const typeface = (weight: number) => `Inter-${weight}, system-ui, sans-serif`;
