import { createDefaultCompany } from '@/domain/company';

/** The relative luminance at which a colour has a contrast of 5:1 with white, and so 4.5:1 with the panel grey. */
const MAX_TEXT_LUMINANCE = 0.16;

/** The relative luminance at which black and white text have equal contrast, 4.58:1. */
const MID_LUMINANCE = 0.179;

const DARKENING_FACTOR = 0.95;

interface AccentColors {
  fill: string;
  textOnFill: string;
  textOnWhite: string;
}

/** WCAG 2 relative luminance of 8-bit `channels`. */
function calculateLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function darkenForText(channels: number[]): number[] {
  if (calculateLuminance(channels) <= MAX_TEXT_LUMINANCE) return channels;
  return darkenForText(channels.map((channel) => Math.floor(channel * DARKENING_FACTOR)));
}

/** Derives legible colours from any `accentColor`. It is inserted into CSS, so only `#RRGGBB` is accepted. */
export function getAccentColors(accentColor: string): AccentColors {
  const fill = /^#[0-9a-f]{6}$/i.test(accentColor) ? accentColor : createDefaultCompany(null).accentColor;
  const channels = [1, 3, 5].map((offset) => parseInt(fill.slice(offset, offset + 2), 16));
  const textDigits = darkenForText(channels).map((channel) => channel.toString(16).padStart(2, '0'));
  return {
    fill,
    textOnFill: calculateLuminance(channels) > MID_LUMINANCE ? '#000000' : '#ffffff',
    textOnWhite: `#${textDigits.join('')}`,
  };
}
