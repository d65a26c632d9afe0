import type { Accent } from '@fernday/core/constants';

export type ColorScheme = 'light' | 'dark';

type AccentColors = {
  page: string;
  panel: string;
  card: string;
  line: string;
  accent: string;
  onAccent: string;
  tint: string;
};

const SHARED_COLORS = {
  light: {
    text: '#161B18',
    quiet: '#5A635A',
    /** The border of inputs and unselected controls: at least 3:1 against a card. */
    outline: '#828C83',
    danger: '#B42318',
    dangerTint: '#FDF0EE',
    warning: '#8A4B00',
    warningTint: '#FFF6E5',
    backdrop: 'rgba(22, 27, 24, 0.45)',
  },
  dark: {
    text: '#F1F4F1',
    quiet: '#9FA9A2',
    outline: '#727D76',
    danger: '#FF7B6E',
    dangerTint: '#2F1E1C',
    warning: '#F2B866',
    warningTint: '#2C2517',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

export type Colors = AccentColors & (typeof SHARED_COLORS)[ColorScheme];
export type ColorName = keyof Colors;

// prettier-ignore
const ACCENT_COLORS: Record<Accent, Record<ColorScheme, AccentColors>> = {
  fern: {
    light: { page: '#E9ECE7', panel: '#F9FAF7', card: '#FFFFFF', line: '#D5DDD3', accent: '#2C5745', onAccent: '#FFFFFF', tint: '#E8F0EB' },
    dark:  { page: '#111512', panel: '#161B18', card: '#1B201D', line: '#2E3631', accent: '#8FC3AA', onAccent: '#10281C', tint: '#22332A' },
  },
  ocean: {
    light: { page: '#E6EBF0', panel: '#F7F9FB', card: '#FFFFFF', line: '#D1DAE3', accent: '#1F5380', onAccent: '#FFFFFF', tint: '#E5EEF7' },
    dark:  { page: '#101419', panel: '#151A20', card: '#1A2027', line: '#2C353F', accent: '#93BFE8', onAccent: '#0E2438', tint: '#1F3040' },
  },
  plum: {
    light: { page: '#EDE9EE', panel: '#FAF8FB', card: '#FFFFFF', line: '#DDD4E0', accent: '#66397A', onAccent: '#FFFFFF', tint: '#F1E9F5' },
    dark:  { page: '#151217', panel: '#1B171E', card: '#211C24', line: '#37303C', accent: '#CDA9DE', onAccent: '#2B1535', tint: '#34283B' },
  },
  clay: {
    light: { page: '#EFEAE4', panel: '#FBF9F6', card: '#FFFFFF', line: '#E1D7CC', accent: '#874420', onAccent: '#FFFFFF', tint: '#F7ECE3' },
    dark:  { page: '#171310', panel: '#1D1815', card: '#231D19', line: '#3B322B', accent: '#E5B08D', onAccent: '#361B0A', tint: '#392A20' },
  },
  slate: {
    light: { page: '#E9EAEC', panel: '#F9F9FA', card: '#FFFFFF', line: '#D6D9DD', accent: '#39434F', onAccent: '#FFFFFF', tint: '#EAEDF1' },
    dark:  { page: '#121315', panel: '#17191C', card: '#1D1F23', line: '#31353A', accent: '#BAC4D1', onAccent: '#191F27', tint: '#2A2F37' },
  },
};

export function getColors(accent: Accent, scheme: ColorScheme): Colors {
  return { ...SHARED_COLORS[scheme], ...ACCENT_COLORS[accent][scheme] };
}
