import { applyOpacity, colors } from '@fiveline/client/presentation/colors.js';

export { applyOpacity, colors };

export const toneColors = {
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  destructive: colors.destructiveText,
  neutral: colors.textSecondary,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { sm: 12, md: 18, lg: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 50,
  key: 78,
  callControl: 74,
  iconTile: 36,
  iconLarge: 28,
  icon: 20,
  iconSmall: 16,
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const durationsMs = { quick: 140, standard: 220 };

// Each weight is its own family, a key of `fontAssets`. Android ignores a custom family that is
// combined with `fontWeight` or `fontStyle`.
const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_600SemiBold_Italic',
};

export const textStyles = {
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  logo: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  number: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: 1.2 },
  key: { fontFamily: fontFamilies.regular, fontSize: 30, lineHeight: 38 },
  numberLarge: { fontFamily: fontFamilies.semibold, fontSize: 46, lineHeight: 56 },
  numberHero: { fontFamily: fontFamilies.bold, fontSize: 68, lineHeight: 80, letterSpacing: 4 },
  title: { fontFamily: fontFamilies.serifItalic, fontSize: 30, lineHeight: 40 },
  heading: { fontFamily: fontFamilies.serifItalic, fontSize: 26, lineHeight: 34 },
  message: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 31 },
};

/**
 * Text follows the system's size up to 200%. Display type is already large, so it stops sooner.
 * `fixedLayout` is for text that does not scroll, and would otherwise leave no room for content.
 */
export const maxFontScales = {
  default: 2,
  fixedLayout: 1.2,
  largeBanner: 1.6,
  byVariant: { key: 1.2, numberLarge: 1.2, numberHero: 1, title: 1.4, heading: 1.5, number: 1.6 },
};
