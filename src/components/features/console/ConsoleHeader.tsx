// The row that never moves: the timer, the place in the deck, and the way out.
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Type } from '@/components/primitives/Type'
import { showMode } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { dispatch } from '@/stores/show'
import { size, space } from '@/tokens/theme'
import { TalkTimer } from './TalkTimer'

const MODE_NAMES = { dual: 'On air', rehearsal: 'Rehearsal', single: 'One screen' }

interface Props extends Pick<ViewProps, 'style'> {
  show: Show
  onEnd: () => void
  children?: ReactNode
}

export function ConsoleHeader({ show, style, onEnd, children }: Props): ReactElement {
  const mode = showMode(show)
  const paused = show.timer.pausedAt !== null
  return (
    <View style={[styles.row, style]}>
      <TalkTimer show={show} />
      <GlyphAction
        label={paused ? 'Resume timer' : 'Pause timer'}
        icon={paused ? 'play-circle' : 'pause-circle'}
        onPress={() => dispatch({ action: 'timerToggle', at: Date.now() })}
      />
      <View style={styles.place}>
        <Type
          testID="position"
          aria-live="polite"
          look="lead"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {`${show.index + 1} / ${show.slides.length}`}
        </Type>
        <Type
          look="label"
          tone={mode === 'dual' ? 'accentStrong' : 'textSoft'}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {show.blank ? 'Blanked' : MODE_NAMES[mode]}
        </Type>
      </View>
      <Action label="End" aria-label="End show" onPress={onEnd} style={styles.end} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, alignItems: 'flex-end', gap: space.hair },
  end: { minWidth: size.target, marginLeft: space.small, paddingHorizontal: space.small },
})
