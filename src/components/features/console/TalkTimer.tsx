// The time since the talk began and whether it is behind. It alone renders as the clock ticks.
import { useLayoutEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { clockText, PACE_NAMES } from '@/lib/console/words'
import { elapsedMs, pace, type Timer } from '@/lib/show/timer'
import type { Show } from '@/lib/show/types'
import { togglePanel } from '@/stores/console'
import { size, space } from '@/tokens/theme'

const PACE_TONES = { onTime: 'textSoft', behind: 'warning', over: 'accentStrong' } as const

/** The time, read afresh as each of the timer's seconds begins. */
function useNow(timer: Timer): number {
  const [now, setNow] = useState(Date.now)
  useLayoutEffect(() => {
    let timeout: ReturnType<typeof setTimeout>
    function tick(): void {
      setNow(Date.now())
      timeout = setTimeout(tick, 1000 - (elapsedMs(timer, Date.now()) % 1000))
    }
    if (timer.pausedAt === null) tick()
    return () => clearTimeout(timeout)
  }, [timer])
  return now
}

export function TalkTimer({ show }: { show: Show }): ReactElement {
  const now = useNow(show.timer)
  const paused = show.timer.pausedAt !== null
  const talkPace = pace(show, now)
  const tone = talkPace ? PACE_TONES[talkPace] : 'textSoft'
  const time = clockText(elapsedMs(show.timer, now) / 1000)
  const state = paused ? 'Paused' : talkPace ? PACE_NAMES[talkPace] : 'Elapsed'
  return (
    <Tappable
      aria-label={`Timer ${time}, ${state}`}
      accessibilityHint="Reset the timer or set the talk’s length"
      onPress={() => togglePanel('timer')}
      style={styles.timer}
    >
      <Type
        testID="timer"
        look="timer"
        tone={tone === 'textSoft' && !paused ? 'text' : tone}
        maxFontSizeMultiplier={1}
      >
        {time}
      </Type>
      <Type look="label" tone={tone} maxFontSizeMultiplier={1}>
        {show.talkMinutes ? `${state} · ${show.talkMinutes}′` : state}
      </Type>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  timer: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
  },
})
