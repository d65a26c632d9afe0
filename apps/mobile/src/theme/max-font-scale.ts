import { textVariants } from './tokens';

/** The gutters, borders and padding on both sides of the text in a card. */
const TEXT_INSETS = 54;
/** The width of "Notifications", the longest word of the interface, as a multiple of its size. */
const LONGEST_WORD_EM = 6;
/** WCAG requires that text can reach this scale in any window. */
const REQUIRED_FONT_SCALE = 2;

/** Returns the largest scale at which the words of the interface fit on one line. */
export function getMaxFontScale(windowWidth: number): number {
  const maxFontSize = (windowWidth - TEXT_INSETS) / LONGEST_WORD_EM;
  return Math.max(maxFontSize / textVariants.body.fontSize, REQUIRED_FONT_SCALE);
}
