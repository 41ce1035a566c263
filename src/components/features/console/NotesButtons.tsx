// The buttons beside the notes: their size, and scrolling at reading pace.
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { useConsole } from '@/stores/console'
import { size } from '@/tokens/theme'

export const NOTES_SCALES = [1, 1.2, 1.5, 1.8, 2.2]

interface Props {
  height: number
  /** Null when there is nothing to scroll. */
  rolling: boolean | null
  onRoll: (rolling: boolean) => void
}

export function NotesButtons({ height, rolling, onRoll }: Props): ReactElement {
  const step = useConsole((state) => state.notesStep)
  const resize = (by: number) => (): void =>
    useConsole.setState({ notesStep: (step + by) % NOTES_SCALES.length })
  // Where only two buttons fit, one of them goes round the sizes.
  const short = rolling !== null && height < 3 * size.target
  return (
    <View>
      <GlyphAction
        label={short ? 'Next size of notes' : 'Larger notes'}
        icon={short ? 'type' : 'plus'}
        disabled={!short && step === NOTES_SCALES.length - 1}
        onPress={resize(1)}
      />
      {!short && (
        <GlyphAction
          label="Smaller notes"
          icon="minus"
          disabled={step === 0}
          onPress={resize(-1)}
        />
      )}
      {rolling !== null && (
        <GlyphAction
          label={rolling ? 'Stop scrolling notes' : 'Scroll notes at reading pace'}
          icon="chevrons-down"
          active={rolling}
          onPress={() => onRoll(!rolling)}
        />
      )}
    </View>
  )
}
