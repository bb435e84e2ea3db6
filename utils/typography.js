import { palette } from './theme.js';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'CormorantGaramond_600SemiBold',
};

function defineStyle(family, fontSize, lineHeight, color) {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight, color };
}

// The serif has old-style digits, so scores and Fitzpatrick numerals never use it.
export const textStyles = {
  display: defineStyle('serif', 34, 39, palette.heading),
  title: defineStyle('serif', 27, 32, palette.heading),
  name: defineStyle('serif', 22, 27, palette.heading),
  heading: defineStyle('semibold', 16, 22, palette.heading),
  body: defineStyle('regular', 15, 22, palette.text),
  label: defineStyle('semibold', 14, 20, palette.heading),
  caption: defineStyle('regular', 13, 18, palette.textSecondary),
  badge: defineStyle('semibold', 12, 16, palette.textSecondary),
  overline: {
    ...defineStyle('semibold', 12, 16, palette.primaryText),
    letterSpacing: 1.9,
    textTransform: 'uppercase',
  },
};
