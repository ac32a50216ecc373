/** Colours that are the same in both schemes. No colour literal appears outside this file. */
export const BRAND = {
  navy: '#1E3A8A',
  blue: '#3B82F6',
  drawer: '#133767',
  gold: '#FFD27A',
  badge: '#DC2626',
  /** Text and icons on navy, on the drawer and on gradients. */
  onBrand: '#FFFFFF',
  onBrandMuted: '#CBD5E1',
  onBrandSuccess: '#4ADE80',
  onBrandDanger: '#FCA5A5',
  /** Translucent fills and borders on the same surfaces. */
  overlayFaint: 'rgba(255, 255, 255, 0.05)',
  overlaySoft: 'rgba(255, 255, 255, 0.09)',
  overlay: 'rgba(255, 255, 255, 0.15)',
  overlayBorder: 'rgba(255, 255, 255, 0.18)',
  overlayDanger: 'rgba(239, 68, 68, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export const GRADIENTS = {
  button: [BRAND.navy, '#2548A8'],
  header: [BRAND.navy, BRAND.navy, '#2C2F38'],
  neutral: ['#334155', '#475569'],
  info: [BRAND.navy, '#1E40AF'],
  warning: ['#78350F', '#B45309'],
  success: ['#064E3B', '#047857'],
  danger: ['#7F1D1D', '#B91C1C'],
} as const;

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

/** Saturated counterparts of the tones, for charts and progress bars. */
export const CHART_COLORS: Record<Tone, string> = {
  neutral: '#94A3B8',
  info: BRAND.blue,
  warning: '#F59E0B',
  success: '#22C55E',
  danger: '#EF4444',
};

const LIGHT = {
  colors: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    field: '#F1F5F9',
    border: '#E2E8F0',
    text: '#1F2937',
    muted: '#556377',
    link: '#1E3A8A',
    /** The fill of a selected control. */
    selected: '#1E3A8A',
  },
  tones: {
    neutral: { text: '#556377', tint: '#F1F5F9' },
    info: { text: '#1E40AF', tint: '#DBEAFE' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    success: { text: '#166534', tint: '#DCFCE7' },
    danger: { text: '#B91C1C', tint: '#FEE2E2' },
  },
  shadows: {
    card: '0 2px 8px rgba(30, 58, 138, 0.07)',
    overlay: '0 10px 30px rgba(15, 23, 42, 0.18)',
  },
};

const DARK: typeof LIGHT = {
  colors: {
    page: '#09090B',
    card: '#141517',
    field: '#1D1F23',
    border: '#27272A',
    text: '#F8FAFC',
    muted: '#A1A1AA',
    link: '#93C5FD',
    selected: '#2548A8',
  },
  tones: {
    neutral: { text: '#A1A1AA', tint: '#1D1F23' },
    info: { text: '#93C5FD', tint: '#172554' },
    warning: { text: '#FCD34D', tint: '#422006' },
    success: { text: '#86EFAC', tint: '#052E16' },
    danger: { text: '#FCA5A5', tint: '#450A0A' },
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.3)',
    overlay: '0 10px 30px rgba(0, 0, 0, 0.6)',
  },
};

export const RADII = { tag: 6, chip: 12, card: 16, sheet: 24, entryCard: 28 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Window widths from which the console shows tables, side panels and a fixed sidebar. */
export const BREAKPOINTS = { medium: 720, wide: 1100 } as const;

/** `comfortable` is for fingers, `compact` for the console on a large screen. */
const DENSITIES = {
  comfortable: {
    control: { height: 52, smallHeight: MIN_TOUCH_SIZE, radius: 14 },
    fontSizes: {
      title: 24,
      heading: 18,
      subheading: 17,
      body: 16,
      label: 14,
      caption: 13,
      overline: 12,
    },
  },
  compact: {
    control: { height: 40, smallHeight: 34, radius: 10 },
    fontSizes: {
      title: 22,
      heading: 18,
      subheading: 16,
      body: 14,
      label: 13,
      caption: 12,
      overline: 11,
    },
  },
};

export type ColorScheme = 'light' | 'dark';
export type Density = keyof typeof DENSITIES;

function createTheme(scheme: ColorScheme, density: Density) {
  return { scheme, density, ...(scheme === 'dark' ? DARK : LIGHT), ...DENSITIES[density] };
}

export type Theme = ReturnType<typeof createTheme>;

export const THEMES: Record<ColorScheme, Record<Density, Theme>> = {
  light: {
    comfortable: createTheme('light', 'comfortable'),
    compact: createTheme('light', 'compact'),
  },
  dark: {
    comfortable: createTheme('dark', 'comfortable'),
    compact: createTheme('dark', 'compact'),
  },
};
