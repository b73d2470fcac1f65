/** The band of light that passes over a photo during analysis. */
export const SWEEP_GRADIENT = {
  colors: [
    'rgba(247, 227, 176, 0)',
    'rgba(247, 227, 176, 0.4)',
    'rgba(255, 255, 255, 0.95)',
    'rgba(247, 227, 176, 0.4)',
    'rgba(247, 227, 176, 0)',
  ],
  locations: [0, 0.47, 0.5, 0.53, 1],
} as const;
