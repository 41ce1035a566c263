// The look: ink on warm paper with one accent, and its inverse for a dark room.
import { createContext, useContext } from 'react'
import type { TextStyle } from 'react-native'

const paper = {
  canvas: '#ece6d6',
  raised: '#e5dcc8',
  panel: '#dbcfb6',
  panelStrong: '#d3c4a8',
  scrim: 'rgba(26,22,18,0.45)',
  text: '#1a1612',
  textSoft: 'rgba(26,22,18,0.7)',
  /** Too faint to read: for disabled controls and decoration only. */
  textFaint: 'rgba(26,22,18,0.38)',
  line: 'rgba(26,22,18,0.1)',
  lineStrong: 'rgba(26,22,18,0.2)',
  /** For marks. Small text and filled buttons take `accentStrong`. */
  accent: '#d92e3a',
  accentStrong: '#a81c27',
  accentTint: 'rgba(217,46,58,0.08)',
  accentLine: 'rgba(217,46,58,0.32)',
  onAccent: '#ece6d6',
  warning: '#c8861e',
}

export type Palette = typeof paper

const ink: Palette = {
  canvas: '#1a1612',
  raised: '#241f1a',
  panel: '#2f2922',
  panelStrong: '#3b342b',
  scrim: 'rgba(10,8,6,0.7)',
  text: '#ece6d6',
  textSoft: 'rgba(236,230,214,0.7)',
  textFaint: 'rgba(236,230,214,0.38)',
  line: 'rgba(236,230,214,0.1)',
  lineStrong: 'rgba(236,230,214,0.2)',
  accent: '#ff5060',
  accentStrong: '#ff5060',
  accentTint: 'rgba(255,80,96,0.08)',
  accentLine: 'rgba(255,80,96,0.4)',
  onAccent: '#1a1612',
  warning: '#e6a23d',
}

export const palettes = { paper, ink }

/** Colours of what the audience sees, which follow no palette. */
export const output = {
  black: '#000000',
  page: '#ffffff',
  laser: '#ff2436',
  placeholder: '#1a1612',
}

export const PaletteContext = createContext<Palette>(paper)

export function usePalette(): Palette {
  return useContext(PaletteContext)
}

export const space = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  large: 24,
  section: 32,
  page: 48,
} as const

export const radius = { box: 4, round: 999 } as const

export const size = {
  target: 44,
  button: 54,
  input: 52,
  header: 32,
  settingRow: 62,
  iconTile: 36,
  emptyTile: 60,
  thumbnail: { width: 104, height: 62 },
  smallThumbnail: { width: 72, height: 43 },
  /** Below this width, in units of the text size, rows give their words more room. */
  narrowPhone: 360,
  shortScreen: 480,
  /** Lists and forms stop growing here on a tablet or laptop. */
  column: 720,
  sheet: 480,
  /** The width of a centred paragraph. */
  measure: 260,
  /** A long name is cut here, so that the controls after it stay in sight. */
  chip: 144,
  mark: 28,
  formatPicture: { width: 256, height: 160 },
} as const

export const motion = { pressMs: 180, sheetMs: 250, pressScale: 0.96, rowPressScale: 0.98 } as const

export const typefaces = {
  regular: 'InterTight-Regular',
  medium: 'InterTight-Medium',
  mono: 'IBMPlexMono-Medium',
} as const

export const typeStyles = {
  subtitle: { fontFamily: typefaces.medium, fontSize: 20, lineHeight: 24 },
  lead: { fontFamily: typefaces.medium, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: typefaces.regular, fontSize: 16 },
  plain: { fontFamily: typefaces.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: typefaces.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typefaces.regular, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: typefaces.mono,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  figure: {
    fontFamily: typefaces.mono,
    fontSize: 11,
    lineHeight: 16,
    fontVariant: ['tabular-nums'],
  },
  notes: { fontFamily: typefaces.regular, fontSize: 18, lineHeight: 26 },
  timer: {
    fontFamily: typefaces.mono,
    fontSize: 28,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>
