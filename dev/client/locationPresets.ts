import type { City } from '../../src/schemas/common';

/** The coordinates have a GPS fix's precision, so that rounding before upload is exercised. */
export const LOCATION_PRESETS = {
  london: { label: 'London', lat: 51.50853, lon: -0.12574 },
  cancun: { label: 'Cancún', lat: 21.17429, lon: -86.84656 },
  sydney: { label: 'Sydney', lat: -33.86785, lon: 151.20732 },
  tromso: { label: 'Tromsø', lat: 69.6489, lon: 18.95508 },
  quito: { label: 'Quito', lat: -0.22985, lon: -78.52495 },
} satisfies Record<string, City>;

export type LocationPreset = keyof typeof LOCATION_PRESETS;
