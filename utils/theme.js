export const palette = {
  page: '#FAF7F5',
  surface: '#FFFFFF',
  inset: '#F3ECE8',
  border: '#E8E0DB',
  borderStrong: '#D9CEC7',
  controlOutline: '#968981',
  heading: '#191716',
  text: '#3D3734',
  textSecondary: '#665E59',
  primary: '#9C686D',
  primaryText: '#8F5A5A',
  primarySoft: '#C98B8B',
  primaryTint: '#F7ECEC',
  primaryBorder: '#EFD9D9',
  onPrimary: '#FFFFFF',
  danger: '#B92418',
  darkSurface: '#191716',
  darkControl: '#35312F',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D9CEC7',
  scrim: 'rgba(25, 23, 22, 0.45)',
  photoOverlay: 'rgba(25, 23, 22, 0.72)',
};

/** Each `foreground` has a contrast of at least 4.5:1 on its `background`. */
export const tones = {
  neutral: { foreground: palette.textSecondary, background: palette.inset, border: palette.border },
  primary: {
    foreground: palette.primaryText,
    background: palette.primaryTint,
    border: palette.primaryBorder,
  },
  info: { foreground: '#2A5DA8', background: '#E7E9EE', border: '#C4CFE1' },
  success: { foreground: '#256A42', background: '#E8ECE6', border: '#C5D7CA' },
  warning: { foreground: '#8F5300', background: '#F1E9DF', border: '#E1CEB5' },
  danger: { foreground: palette.danger, background: '#F6EAE8', border: '#E0BDB7' },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 8, control: 12, button: 14, card: 16, sheet: 28, capsule: 999 };

export const sizes = { touchTarget: 48, button: 52, header: 48, tabBar: 62, column: 680 };

export const shadows = {
  card: '0 3px 10px rgba(61, 55, 52, 0.05)',
  bar: '0 4px 16px rgba(61, 55, 52, 0.1)',
  primaryButton: '0 8px 16px rgba(156, 104, 109, 0.18)',
};
