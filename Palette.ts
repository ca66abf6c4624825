const dark = {
  page: '#000000',
  panel: '#222222',
  /** A faint ground under a drawing, such as the neck. */
  well: '#161616',
  /** A raised or pressed ground. */
  raised: '#4A4A4A',
  /** Hairlines between rows and around cards. */
  rule: '#404040',
  line: '#777777',
  ink: '#FFFFFF',
  inkMuted: '#A6A6A6',
  accent: '#5F9EA0',
  onAccent: '#000000',
  caution: '#DAA520',
  success: '#5DBB73',
  danger: '#E8787C',
  /** Rings whatever is sounding. */
  glow: '#7FFFD4',
  whiteKey: '#EEEEEE',
  blackKey: '#141414',
  root: '#F0702A',
  onRoot: '#000000',
  third: '#F0E442',
  onThird: '#000000',
  fifth: '#56B4E9',
  onFifth: '#000000',
  seventh: '#B04E96',
  onSeventh: '#FFFFFF',
  other: '#3A3A3A',
  onOther: '#FFFFFF',
};

export type Palette = typeof dark;

/** A colour by its token, so that one drawing serves every theme. */
export type Paint = keyof Palette;

const light: Palette = {
  page: '#FFFFFF',
  panel: '#DDDDDD',
  well: '#F3F3F3',
  raised: '#C4C4C4',
  rule: '#BDBDBD',
  line: '#757575',
  ink: '#000000',
  inkMuted: '#595959',
  accent: '#2C6568',
  onAccent: '#FFFFFF',
  caution: '#775700',
  success: '#1A672A',
  danger: '#800000',
  glow: '#00A383',
  whiteKey: '#FFFFFF',
  blackKey: '#141414',
  root: '#B84300',
  onRoot: '#FFFFFF',
  third: '#F0E442',
  onThird: '#000000',
  fifth: '#0072B2',
  onFifth: '#FFFFFF',
  seventh: '#581845',
  onSeventh: '#FFFFFF',
  other: '#FFFFFF',
  onOther: '#000000',
};

export const palettes = { dark, light };

/** Each weight is its own family, named as its file, which is how phones find it. */
export const typefaces = {
  regular: 'TonequiltSans-Regular',
  bold: 'TonequiltSans-SemiBold',
};

export type Weight = keyof typeof typefaces;

export const italicTypeface = 'TonequiltSans-Italic';
