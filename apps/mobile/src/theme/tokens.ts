export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 10, lg: 12, xl: 20, pill: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(22, 27, 24, 0.05)',
  floating: '0 8px 24px rgba(22, 27, 24, 0.18)',
} as const;

/** Each weight is its own family, because Android does not select weights of a loaded font. */
export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const textVariants = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.semibold },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fonts.regular },
} as const;
export type TextVariant = keyof typeof textVariants;

export const MIN_TARGET_SIZE = 44;
/** From this `fontScale` on, layouts drop decoration and padding to keep words whole. */
export const LARGE_TEXT_SCALE = 2.5;
export const PAGE_GUTTER = spacing.md;
export const PAGE_MAX_WIDTH = 760;
export const SIDEBAR_WIDTH = 240;
export const PANE_SIZE = { width: '37%', maxWidth: 440 } as const;
export const ENTER_DURATION_MS = 260;
