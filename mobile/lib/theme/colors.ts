export const lightColors = {
  background: '#FAF8FD',
  surface: '#FFFFFF',
  surfaceVariant: '#F1ECF9',
  border: '#E6E0F0',
  text: '#1D1629',
  textSecondary: '#655C77',
  /** A fill under onPrimary text. Violet text and icons use accent. */
  primary: '#7440E6',
  onPrimary: '#FFFFFF',
  accent: '#6A35DB',
  success: '#0B7650',
  warning: '#8F5608',
  error: '#C02A3C',
  /** A fill under onPrimary text. Red text and icons use error. */
  destructive: '#C02A3C',
  /** Text on a white fill over the brand gradient. */
  onInverse: '#2A1263',
  rating: '#C27C00',
  shadow: 'rgba(42, 18, 99, 0.14)',
  backdrop: 'rgba(19, 16, 25, 0.5)',
  // One colour for each EventCategory.
  party: '#B81F74',
  takeover: '#9A4F08',
  masterclass: '#0A6F7A',
  festival: '#6A35DB',
  other: '#655C77',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#131019',
  surface: '#1E1A27',
  surfaceVariant: '#2A2536',
  border: '#352F43',
  text: '#F6F3FB',
  textSecondary: '#ABA3BC',
  primary: '#7C4DEB',
  onPrimary: '#FFFFFF',
  accent: '#BFA2FF',
  success: '#5BD9A4',
  warning: '#F6C05C',
  error: '#FF8A94',
  destructive: '#C93246',
  onInverse: '#2A1263',
  rating: '#F6C05C',
  shadow: 'rgba(0, 0, 0, 0.4)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  party: '#FF93CB',
  takeover: '#F6B26B',
  masterclass: '#63D5DC',
  festival: '#BFA2FF',
  other: '#ABA3BC',
};

/** Colours that are the same in both themes. */
export const brandColors = {
  gradient: ['#F58BC4', '#8B5CF6', '#2A1263'],
  /** Darker than gradient, for small tiles that carry white text or icons. */
  tileGradient: ['#D6338A', '#7440E6'],
  savedPin: '#D6338A',
  userPosition: '#2F80F5',
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.45)',
  /** The fill of a control that sits on a photo. */
  photoOverlay: 'rgba(19, 16, 25, 0.62)',
  /** Keeps the status bar readable over a photo. */
  photoScrim: ['rgba(19, 16, 25, 0.55)', 'rgba(19, 16, 25, 0)'],
} as const;
