export const fonts = {
  display: 'BricolageGrotesque-ExtraBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  monospace: 'JetBrainsMono-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.display,
    fontSize: 32,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.display,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  code: {fontFamily: fonts.monospace, fontSize: 28, lineHeight: 36},
};

export type TextVariant = keyof typeof typography;
