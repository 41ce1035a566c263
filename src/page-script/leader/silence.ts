// Pauses a page's sound while it is off stage or blanked, and resumes what it paused.
import { listen } from '@/page-script/common/roots'
import { wrap } from '@/page-script/common/wrap'
import type { Leader } from './types'

export function keepSilence(leader: Leader): void {
  const playing = new Set<HTMLMediaElement>()
  const contexts = new Set<AudioContext>()
  /** What undoes each silencing. */
  const held = new Map<object, () => Promise<void>>()

  function hold(player: HTMLMediaElement): void {
    if (leader.settings.active || player.paused) return
    if (!held.has(player)) {
      const { muted } = player
      held.set(player, () => Object.assign(player, { muted }).play())
    }
    player.muted = true
    // Pausing before it has begun would reject the page's `play()`, which players take for a failure.
    if (player.readyState > player.HAVE_CURRENT_DATA) player.pause()
  }

  function suspend(context: AudioContext): void {
    if (leader.settings.active || context.state !== 'running') return
    held.set(context, () => context.resume())
    void context.suspend()
  }

  function notice({ type, target }: Event): void {
    const player = target as HTMLMediaElement
    if (type === 'pause') return void playing.delete(player)
    // A frame's players belong to that frame's script.
    if (player.ownerDocument !== document) return
    playing.add(player)
    hold(player)
  }

  const events = ['play', 'playing', 'pause']
  listen(events, notice)
  // A player outside the document sends it no events.
  wrap(HTMLMediaElement.prototype, 'play', (play, player) => {
    if (!player.isConnected) for (const type of events) player.addEventListener(type, notice)
    return play()
  })
  wrap(AudioNode.prototype, 'connect', (connect, { context }) => {
    if (context instanceof AudioContext && !contexts.has(context)) {
      contexts.add(context)
      context.addEventListener('statechange', () => suspend(context))
      suspend(context)
    }
    return connect()
  })
  wrap(window.speechSynthesis, 'speak', (speak) => leader.settings.active && speak())

  leader.on('active', () => {
    if (leader.settings.active) {
      void Promise.allSettled([...held.values()].map((resume) => resume()))
      return held.clear()
    }
    playing.forEach(hold)
    contexts.forEach(suspend)
    window.speechSynthesis?.cancel()
  })
}
