import { darkTheme, lightTheme } from './themes';
import { tones } from './tones';

const minTextContrast = 4.5;
const minControlContrast = 3;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio. A translucent `background` is composited over `base`. */
function getContrast(foreground, background, base = background) {
  const backgroundChannels = parseChannels(background);
  const alpha = backgroundChannels[3] ?? 1;
  const compositedChannels = parseChannels(base).map(
    (channel, index) => backgroundChannels[index] * alpha + channel * (1 - alpha),
  );
  const luminances = [parseChannels(foreground), compositedChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const textPairs = [
  ...createPairs(
    ['text', 'textSecondary', 'primaryText'],
    ['background', 'surface', 'surfaceMuted', 'primaryBackground', 'outgoingBubble', 'wallpaper'],
  ),
  ...createPairs(['info', 'success', 'danger', 'mention'], ['background', 'surface']),
  ...createPairs(
    ['onPrimary'],
    ['primary', 'info', 'success', 'danger', 'mention', 'textSecondary'],
  ),
  ...createPairs(['inverseText', 'inverseAction'], ['inverseSurface']),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['text', 'highlight'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('contrast in the %s theme', (_themeName, { colors, tints }) => {
  it.each(textPairs)('is at least 4.5:1 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      minTextContrast,
    );
  });

  it.each(createPairs(['textSecondary', 'primaryText'], ['surface', 'outgoingBubble']))(
    'is at least 4.5:1 for %s in a quote on %s',
    (foreground, bubble) => {
      expect(
        getContrast(colors[foreground], colors.quoteBackground, colors[bubble]),
      ).toBeGreaterThanOrEqual(minTextContrast);
    },
  );

  it.each(Object.keys(tints))('is at least 4.5:1 for initials in the %s tint', (tintName) => {
    const { foreground, background } = tints[tintName];
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(minTextContrast);
  });

  it.each(createPairs(Object.keys(tints), ['surface', 'outgoingBubble']))(
    'is at least 4.5:1 for a %s sender name on %s',
    (tintName, bubble) => {
      expect(getContrast(tints[tintName].senderName, colors[bubble])).toBeGreaterThanOrEqual(
        minTextContrast,
      );
    },
  );

  it('is at least 3:1 for the outline of an empty control', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(minControlContrast);
  });
});
