import { themes, typography } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'accentSecondary', 'success', 'warning', 'error'] as const;

function parseColor(color: string) {
  const [red, green, blue, alpha = 1] = color
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** The WCAG relative luminance of `color` composited over `backdrop`. */
function calculateLuminance(color: string, backdrop = color) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + parseColor(backdrop).channels[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor: string, fill: string, backdrop?: string) {
  const luminances = [calculateLuminance(textColor), calculateLuminance(fill, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors }) => {
  describe.each(['background', 'surface'] as const)('on %s', (backdrop) => {
    it.each(['text', 'textSecondary', ...TONES] as const)('%s has enough contrast', (name) => {
      const ratio = calculateContrastRatio(colors[name], colors[backdrop]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    it.each(TONES)('%s has enough contrast with its tint', (tone) => {
      const ratio = calculateContrastRatio(colors[tone], colors[`${tone}Tint`], colors[backdrop]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  it('has enough contrast on a primary button', () => {
    const ratio = calculateContrastRatio(colors.onPrimary, colors.primary);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it('has no text smaller than 12 points', () => {
  expect(Object.values(typography).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});
