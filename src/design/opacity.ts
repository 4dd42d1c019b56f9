export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
