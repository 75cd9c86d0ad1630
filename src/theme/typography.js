import {RFValue} from 'react-native-responsive-fontsize';

const REFERENCE_SCREEN_HEIGHT = 844;

// Clamped, so that text stays readable on small phones and does not grow on tablets.
const SCALE = Math.min(
  Math.max(RFValue(100, REFERENCE_SCREEN_HEIGHT) / 100, 0.94),
  1.04,
);

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

/** The largest system text size that the layouts support. */
export const MAX_FONT_SCALE = 1.5;

const createVariant = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize: Math.round(fontSize * SCALE),
  lineHeight: Math.round(lineHeight * SCALE),
});

export const typography = {
  hero: createVariant(fonts.bold, 32, 42),
  figure: createVariant(fonts.bold, 26, 34),
  title: createVariant(fonts.bold, 20, 28),
  subtitle: createVariant(fonts.bold, 18, 26),
  section: createVariant(fonts.semiBold, 16, 24),
  button: createVariant(fonts.semiBold, 15, 22),
  input: createVariant(fonts.medium, 15, 22),
  strong: createVariant(fonts.semiBold, 14, 21),
  medium: createVariant(fonts.medium, 14, 21),
  body: createVariant(fonts.regular, 14, 21),
  chip: createVariant(fonts.medium, 13, 19),
  captionStrong: createVariant(fonts.semiBold, 12, 18),
  label: createVariant(fonts.medium, 12, 18),
  caption: createVariant(fonts.regular, 12, 18),
  tab: createVariant(fonts.medium, 11, 16),
};
