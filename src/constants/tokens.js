export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { chip: 10, control: 12, card: 14, sheet: 20, round: 999 };
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700', letterSpacing: -0.8 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

// Each has a contrast of at least 4.5:1 with white initials.
export const AVATAR_COLORS = ['#9A3412', '#1D4E89', '#2D6A4F', '#7A5C12', '#6B3FA0', '#475569'];

const SHARED_COLORS = {
  brand: '#E85D27',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  destructive: '#C62828',
  pending: '#F0B400',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D4D4D4',
  onHeaderAccent: '#FFB08F',
  headerTrack: '#3D3D3D',
  switchTrack: '#858D99',
  scrim: 'rgba(0, 0, 0, 0.55)',
  viewer: '#000000',
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: '#F4F6F8',
    card: '#FFFFFF',
    inset: '#EDF0F3',
    border: '#E2E6EC',
    header: '#1A1A1A',
    toast: '#1A1A1A',
    text: '#1A1A1A',
    secondary: '#495565',
    muted: '#616B7A',
    accent: '#B93C0A',
    accentBackground: '#FFF0EA',
    success: '#256B2A',
    successBackground: '#E8F5E9',
    warning: '#9A4A06',
    warningBackground: '#FFF3E0',
    danger: '#B71C1C',
    dangerBackground: '#FFEBEE',
    info: '#1565C0',
    infoBackground: '#EAF3FD',
    neutral: '#495565',
    neutralBackground: '#EDF0F3',
    terrain: '#E3ECDC',
    terrainLine: '#8FA883',
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: '#121212',
    card: '#1E1E1E',
    inset: '#2A2A2A',
    border: '#333333',
    header: '#241914',
    toast: '#3A3A3A',
    text: '#F5F5F5',
    secondary: '#BDBDBD',
    muted: '#9E9E9E',
    accent: '#FF8A5B',
    accentBackground: '#3A2013',
    success: '#81C784',
    successBackground: '#1B3A20',
    warning: '#FFB74D',
    warningBackground: '#3F2C12',
    danger: '#FF8A80',
    dangerBackground: '#4A1515',
    info: '#64B5F6',
    infoBackground: '#14293D',
    neutral: '#BDBDBD',
    neutralBackground: '#2A2A2A',
    terrain: '#1F2A21',
    terrainLine: '#55705A',
  },
};
