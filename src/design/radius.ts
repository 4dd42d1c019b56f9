export const radius = { tail: 4, inset: 8, control: 14, card: 16, sheet: 24, round: 999 } as const;
