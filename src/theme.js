export const colors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  text: '#1C1C1E',
  muted: '#6E6E74',
  divider: '#E5E5EA',
  border: '#C7C7CC',
  inputOutline: '#8B8B91',
  primary: '#006BE0',
  primarySoft: '#8DBBF2',
  danger: '#DE0C00',
  dangerTint: '#FEF3F2',
  success: '#367D39',
  warning: '#A25F00',
  purple: '#6B46C1',
  teal: '#0B7285',
  slate: '#48484A',
  onDark: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export const type = {
  caption: { fontSize: 12 },
  small: { fontSize: 14 },
  body: { fontSize: 16 },
  heading: { fontSize: 18, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '700' },
  brand: { fontSize: 32, fontWeight: '700' },
};

/** The system font, for the few things on the web that React Native does not draw itself. */
export const webFont =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 8, card: 12, pill: 999 };
export const size = { touch: 44, dialog: 400, readable: 720, wide: 1360 };

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
};

export const inputSurface = {
  ...type.body,
  minHeight: size.touch,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: colors.inputOutline,
  outlineColor: colors.primary,
  borderRadius: radius.control,
  backgroundColor: colors.card,
  color: colors.text,
};

export const readableColumn = { width: '100%', maxWidth: size.readable, alignSelf: 'center' };
