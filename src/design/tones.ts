import type { ColorName } from './palette';

/** Color pairs that carry a meaning, for tags and icon circles. */
export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryBackground' },
  info: { foreground: 'info', background: 'infoBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  mention: { foreground: 'mention', background: 'mentionBackground' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
