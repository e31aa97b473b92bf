/** The PDF accents that Settings offers. White has a contrast of at least 4.5:1 on each. */
export const PDF_ACCENTS = [
  { name: 'Navy', color: '#1F4E79' },
  { name: 'Blue', color: '#1D5FD1' },
  { name: 'Teal', color: '#0F766E' },
  { name: 'Green', color: '#2F6B2F' },
  { name: 'Ochre', color: '#946200' },
  { name: 'Orange', color: '#C2410C' },
  { name: 'Red', color: '#B91C1C' },
  { name: 'Burgundy', color: '#831843' },
  { name: 'Purple', color: '#5B3A9E' },
  { name: 'Graphite', color: '#374151' },
] as const;
