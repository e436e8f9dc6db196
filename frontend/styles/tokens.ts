export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { sm: 6, md: 14, card: 20, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  topBar: 56,
  row: 60,
  tabBar: 60,
  hourGutter: 48,
  contentMaxWidth: 760,
  sheetMaxWidth: 520,
  railBreakpoint: 768,
};

const fontFamilies = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 15 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 10, lineHeight: 13 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** Caps system text scaling in bars and grids, whose geometry is fixed. */
export const COMPACT_FONT_SCALE = 1.3;
