import type { BookingStatus } from '@studio/core/bookings/status';

export const colors = {
  page: '#F2F2F7',
  glow: '#F3B07A',
  card: '#FFFFFF',
  field: '#F3F1EC',
  divider: '#E7E5E4',
  text: '#1C1917',
  secondary: '#696158',
  /** For rings, lines and dots. Too light for text, which uses `accentText`. */
  accent: '#EA7600',
  accentText: '#A84F00',
  accentWash: '#FDEEDF',
  coffee: '#524646',
  onCoffee: '#FFFFFF',
  onCoffeeMuted: '#DDD6D3',
  /** White at part strength: the tab bar's capsule and the track of a segmented control. */
  capsule: 'rgba(255, 255, 255, 0.26)',
  track: 'rgba(255, 255, 255, 0.55)',
  danger: '#BE123C',
} as const;

/** Pairs of text and background, each at least 4.5:1. */
export const tones = {
  warning: { ink: '#7A6000', wash: '#FFF8DB' },
  info: { ink: '#3D5869', wash: '#E6EEF3' },
  accent: { ink: colors.accentText, wash: colors.accentWash },
  success: { ink: '#047857', wash: '#ECFDF5' },
  neutral: { ink: '#57534E', wash: '#EDEBE8' },
  danger: { ink: colors.danger, wash: '#FFF1F2' },
} as const;
export type Tone = keyof typeof tones;

export const STATUS_TONE: Record<BookingStatus, Tone> = {
  pending: 'warning',
  confirmed: 'info',
  in_progress: 'accent',
  ready: 'success',
  released: 'neutral',
  cancelled: 'neutral',
  no_show: 'danger',
};
