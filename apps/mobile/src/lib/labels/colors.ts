/** The colors of categories and tags. `light` is the stored value. */
export const LABEL_COLORS = [
  { name: 'Green', light: '#26683F', dark: '#84CE9F' },
  { name: 'Blue', light: '#1F5BA8', dark: '#8FBBF5' },
  { name: 'Orange', light: '#9A4508', dark: '#F5AE73' },
  { name: 'Purple', light: '#6B3FB0', dark: '#C3A8F5' },
  { name: 'Pink', light: '#A52A68', dark: '#F5A0C8' },
  { name: 'Teal', light: '#0C656B', dark: '#74CFD4' },
  { name: 'Red', light: '#AB2B22', dark: '#F8A097' },
  { name: 'Gold', light: '#755A00', dark: '#E2C45F' },
  { name: 'Brown', light: '#74513A', dark: '#D6B49B' },
  { name: 'Grey', light: '#525C66', dark: '#B4BEC8' },
] as const;

/** Cycles through the palette, so that consecutive labels differ. */
export function getDefaultLabelColor(labelCount: number): string {
  return (LABEL_COLORS[labelCount % LABEL_COLORS.length] ?? LABEL_COLORS[0]).light;
}

/** Returns the variant of a stored color that has enough contrast in the current scheme. */
export function resolveLabelColor(storedColor: string, isDark: boolean): string {
  if (!isDark) return storedColor;
  return LABEL_COLORS.find((color) => color.light === storedColor)?.dark ?? storedColor;
}
