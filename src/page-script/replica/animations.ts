// Plays the leader's scripted animations in a copy.
import type { Part } from '@/lib/mirror/wire'

export class Animations {
  private readonly running = new Map<number, Animation>()

  constructor(private readonly nodeOf: (id: number) => Node | null) {}

  apply({ key, shape }: Part<'animation'>): void {
    this.running.get(key)?.cancel()
    this.running.delete(key)
    const element = shape && (this.nodeOf(shape.id) as Element | null)
    if (!element) return
    const animation = element.animate(
      ...(JSON.parse(shape.recipe) as Parameters<Element['animate']>),
    )
    Object.assign(animation, { playbackRate: shape.rate, currentTime: shape.time })
    if (shape.paused) animation.pause()
    this.running.set(key, animation)
  }
}
