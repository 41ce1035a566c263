// Which half of a double-wide page holds the notes, over a preview of what the audience will see.
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Segments } from '@/components/primitives/Segments'
import { Type } from '@/components/primitives/Type'
import { usePicture } from '@/hooks/usePicture'
import { pagePicture, type StoredPage } from '@/lib/deck/picture'
import { output, palettes, radius, space, usePalette } from '@/tokens/theme'
import type { NotesSide } from '@/types/deck'

const SIDES = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'none', label: 'No notes' },
] as const

const OUTCOMES: Record<NotesSide, string> = {
  left: 'The audience sees the right half. The left half shows only on this device.',
  right: 'The audience sees the left half. The right half shows only on this device.',
  none: 'The audience sees the whole width of each page.',
}

interface Props {
  page: StoredPage
  side: NotesSide
  onChange: (side: NotesSide) => void
}

export function SplitChoice({ page, side, onChange }: Props): ReactElement {
  const palette = usePalette()
  const { picture } = usePicture(pagePicture(page, 'none'), 'full')
  const frame = { aspectRatio: page.size.width / page.size.height, borderColor: palette.lineStrong }
  return (
    <View style={styles.choice}>
      <View
        accessible
        role="img"
        aria-label={`Page ${page.pageNumber}`}
        style={[styles.page, frame]}
      >
        {picture && <Image alt="" source={picture.uri} style={StyleSheet.absoluteFill} />}
        {side !== 'none' && (
          <View style={[styles.notes, { [side]: 0, backgroundColor: palette.scrim }]}>
            <Type look="label" style={styles.tag}>
              Notes
            </Type>
          </View>
        )}
      </View>
      <Segments<NotesSide> label="Notes half" options={SIDES} value={side} onChange={onChange} />
      <Type tone="textSoft">{OUTCOMES[side]}</Type>
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: space.medium },
  page: {
    borderWidth: 1,
    borderRadius: radius.box,
    overflow: 'hidden',
    backgroundColor: output.page,
  },
  notes: {
    position: 'absolute',
    width: '50%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.small,
  },
  tag: {
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderRadius: radius.round,
    color: palettes.ink.text,
    backgroundColor: palettes.ink.canvas,
  },
})
