const tintNames = ['orange', 'blue', 'purple', 'teal', 'pink', 'green', 'amber', 'cyan'] as const;

export type TintName = (typeof tintNames)[number];

interface Tint {
  background: string;
  /** Text and icons on `background`. */
  foreground: string;
  /** A sender's name on a message bubble. */
  senderName: string;
}

export type ThemeTints = Record<TintName, Tint>;

export const lightTints: ThemeTints = {
  orange: { background: '#FFE4CC', foreground: '#9A3412', senderName: '#B43C0B' },
  blue: { background: '#DBEAFE', foreground: '#1E40AF', senderName: '#1D4ED8' },
  purple: { background: '#EDE9FE', foreground: '#5B21B6', senderName: '#6D28D9' },
  teal: { background: '#CCFBF1', foreground: '#115E59', senderName: '#0E7069' },
  pink: { background: '#FCE7F3', foreground: '#9D174D', senderName: '#BE185D' },
  green: { background: '#DCF7D4', foreground: '#166534', senderName: '#147538' },
  amber: { background: '#FEF3C7', foreground: '#854D0E', senderName: '#8F5607' },
  cyan: { background: '#D3F3FD', foreground: '#155E75', senderName: '#0D6C87' },
};

export const darkTints: ThemeTints = {
  orange: { background: '#5A3216', foreground: '#FED7AA', senderName: '#FDBA74' },
  blue: { background: '#213E73', foreground: '#BFDBFE', senderName: '#93C5FD' },
  purple: { background: '#43327A', foreground: '#DDD6FE', senderName: '#C4B5FD' },
  teal: { background: '#134E4A', foreground: '#99F6E4', senderName: '#5EEAD4' },
  pink: { background: '#642447', foreground: '#FBCFE8', senderName: '#F9A8D4' },
  green: { background: '#1F4D2B', foreground: '#BBF7D0', senderName: '#86EFAC' },
  amber: { background: '#544010', foreground: '#FDE68A', senderName: '#FCD34D' },
  cyan: { background: '#164A5F', foreground: '#A5F3FC', senderName: '#67E8F9' },
};

/** Returns the same tint for the same `id` on every device. */
export function getTintName(id: string): TintName {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tintNames[checksum % tintNames.length] ?? tintNames[0];
}
