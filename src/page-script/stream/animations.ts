// Streams the animations that scripts start, which leave no trace in the markup.
import { stringify } from '@/page-script/common/line'
import { wrap } from '@/page-script/common/wrap'
import type { Recording } from './recording'

const isScripted = (animation: Animation): boolean =>
  !('animationName' in animation || 'transitionProperty' in animation)

export function streamAnimations(recording: Recording): () => void {
  /** Each has a number, by which the replica knows it. */
  const running = new Map<Animation, number>()
  let count = 0

  function send(animation: Animation, key: number): void {
    const effect = animation.effect as KeyframeEffect | null
    const target = effect?.target
    const { playState, playbackRate: rate, replaceState } = animation
    const over = playState === 'idle' || replaceState === 'removed' || !target?.isConnected
    // One that has finished matters only while it holds its last frame.
    if (over || (playState === 'finished' && effect?.getComputedTiming().progress === null)) {
      running.delete(animation)
      return recording.send({ kind: 'animation', key, shape: null })
    }
    const time = Number(animation.currentTime)
    const paused = playState === 'paused'
    const state = `${paused && time} ${rate} ${playState === 'finished'}`
    if (!effect || !target || !recording.isNews(target, `animation ${key}`, state)) return
    const timing = { ...effect.getTiming(), pseudoElement: effect.pseudoElement }
    // JSON has no infinity.
    if (timing.iterations === Infinity) timing.iterations = Number.MAX_SAFE_INTEGER
    const recipe = stringify([effect.getKeyframes(), timing])
    const shape = { id: recording.idOf(target)!, recipe, time, rate, paused }
    recording.send({ kind: 'animation', key, shape })
  }

  function note(animation: Animation): Animation {
    if (recording.run && !running.has(animation)) running.set(animation, ++count)
    recording.changed()
    return animation
  }

  const sweep = (): void => running.forEach((key, animation) => send(animation, key))
  wrap(Element.prototype, 'animate', (animate) => note(animate()))
  wrap(Animation.prototype, 'play', (play, animation) => {
    play()
    if (isScripted(animation)) note(animation)
  })
  recording.sweepOn([], sweep)
  return () => {
    document.getAnimations().filter(isScripted).forEach(note)
    sweep()
  }
}
