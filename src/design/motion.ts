export const durationsMs = { fast: 150, normal: 200, slow: 250, skeletonPulse: 800 } as const;
