export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'away' | 'neutral';

interface Shades {
  /** A card's edge or a dot. Too bright for text. */
  edge: string;
  /** Text, icons and fills. */
  ink: string;
  /** A pale ground for the ink. */
  wash: string;
}

export interface Theme {
  dark: boolean;
  background: string;
  card: string;
  tile: string;
  border: string;
  fieldBorder: string;
  text: string;
  quiet: string;
  /** Text on a tone's ink. */
  onInk: string;
  backdrop: string;
  tones: Record<Tone, Shades>;
}

export const lightTheme: Theme = {
  dark: false,
  background: '#F9FAFB',
  card: '#FFFFFF',
  tile: '#F3F4F6',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  text: '#111827',
  quiet: '#6B7280',
  onInk: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  tones: {
    primary: { edge: '#2563EB', ink: '#2563EB', wash: '#EFF6FF' },
    success: { edge: '#10B981', ink: '#047857', wash: '#ECFDF5' },
    warning: { edge: '#F59E0B', ink: '#B45309', wash: '#FFFBEB' },
    danger: { edge: '#EF4444', ink: '#B91C1C', wash: '#FEF2F2' },
    away: { edge: '#8B5CF6', ink: '#6D28D9', wash: '#F5F3FF' },
    neutral: { edge: '#9CA3AF', ink: '#4B5563', wash: '#F3F4F6' },
  },
};

export const darkTheme: Theme = {
  dark: true,
  background: '#111827',
  card: '#1F2937',
  tile: '#374151',
  border: '#374151',
  fieldBorder: '#4B5563',
  text: '#F9FAFB',
  quiet: '#9CA3AF',
  onInk: '#111827',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  tones: {
    primary: { edge: '#60A5FA', ink: '#60A5FA', wash: '#1B2F52' },
    success: { edge: '#34D399', ink: '#34D399', wash: '#123B33' },
    warning: { edge: '#F59E0B', ink: '#F59E0B', wash: '#3B2F18' },
    danger: { edge: '#F87171', ink: '#F87171', wash: '#3F2027' },
    away: { edge: '#A78BFA', ink: '#A78BFA', wash: '#2E2650' },
    neutral: { edge: '#6B7280', ink: '#D1D5DB', wash: '#374151' },
  },
};

export const EDGE_WIDTH = 4;
export const GUTTER = 20;
export const RADIUS = { card: 12, group: 16, sheet: 20 };
export const TOUCH_SIZE = 48;
/** The app's width in a wide window. */
export const COLUMN_WIDTH = 720;
/** Seven columns leave no room for a larger font. Each cell's label says the same in full. */
export const LARGEST_GRID_TEXT = 1.2;
/** A header doesn't scroll, so a larger font there would crowd out what stands under it. */
export const LARGEST_HEADER_TEXT = 1.5;
