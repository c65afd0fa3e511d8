export const PRESSED_STYLE = { opacity: 0.6 } as const;
export const DISABLED_STYLE = { opacity: 0.4 } as const;
