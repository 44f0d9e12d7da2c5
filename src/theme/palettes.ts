export interface Palette {
  background: string;
  surface: string;
  surfaceTint: string;
  text: string;
  textSecondary: string;
  border: string;
  /** The outline of a field and the track of a switch: 3:1 against `surface`. */
  controlBorder: string;
  primary: string;
  onPrimary: string;
  headerTop: string;
  headerBottom: string;
  onHeader: string;
  /** Translucent fill of a button on the header. */
  headerButton: string;
  /** Translucent fill behind text on the header; it raises the contrast. */
  headerWell: string;
  /** The dot of the running counter. */
  headerAccent: string;
  highlight: string;
  onHighlight: string;
  warningSurface: string;
  warningText: string;
  error: string;
  success: string;
  scrim: string;
  shadow: string;
  chartSeries: string[];
  chartOthers: string;
}

const SHARED_COLORS = {
  onHeader: '#FFFFFF',
  headerButton: 'rgba(255, 255, 255, 0.16)',
  headerWell: 'rgba(8, 28, 56, 0.28)',
  headerAccent: '#7DE3A8',
  highlight: '#FEB116',
  onHighlight: '#14202E',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#F7FAFC',
  surface: '#FFFFFF',
  surfaceTint: '#EAF2FB',
  text: '#14202E',
  textSecondary: '#5A6A7E',
  border: '#E2E8F0',
  controlBorder: '#8494A8',
  primary: '#2468AE',
  onPrimary: '#FFFFFF',
  headerTop: '#1E5A9C',
  headerBottom: '#2B74BD',
  warningSurface: '#FFF4DB',
  warningText: '#7A4B00',
  error: '#B42318',
  success: '#1B7A4B',
  scrim: 'rgba(8, 16, 28, 0.5)',
  shadow: 'rgba(20, 32, 46, 0.1)',
  chartSeries: [
    '#2B74BD',
    '#2F9E68',
    '#E09A00',
    '#8464D0',
    '#E0685A',
    '#1B9AAA',
    '#C25B9B',
    '#7A8B2E',
  ],
  chartOthers: '#A9B6C6',
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#0D1622',
  surface: '#162334',
  surfaceTint: '#1E3149',
  text: '#EDF2F7',
  textSecondary: '#9DB0C6',
  border: '#26384F',
  controlBorder: '#64799A',
  primary: '#7CB8F2',
  onPrimary: '#0D1622',
  headerTop: '#10294A',
  headerBottom: '#1A4678',
  warningSurface: '#3A2E12',
  warningText: '#FFD98A',
  error: '#F58F82',
  success: '#48BB78',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  chartSeries: [
    '#6BAEF0',
    '#48BB78',
    '#FEB116',
    '#AE95EE',
    '#F58F82',
    '#45C4D4',
    '#E58AC2',
    '#AFC25A',
  ],
  chartOthers: '#566A82',
};

/** The tokens that hold a single colour. */
export type ColorToken = Exclude<keyof Palette, 'chartSeries'>;
