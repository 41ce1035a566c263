// Holds back the preview's messages. The replicas may share a thread, and the audience's comes first.
import { now, restAfter, setTimeout } from '@/page-script/common/time'

const DELAY_MS = 80
const FRAME_MS = 17

export function givingWay<Message>(hear: (message: Message) => void): (message: Message) => void {
  const due: Message[] = []
  let restUntil = 0
  let timing = false

  /** A task that is posted as a frame begins runs once that frame is painted. */
  function timePaint(): void {
    const began = now()
    setTimeout(() => {
      timing = false
      if (now() - began > FRAME_MS) restUntil = restAfter(began)
    })
  }

  function drain(): void {
    if (now() < restUntil) return void setTimeout(drain, restUntil - now())
    for (const message of due.splice(0)) hear(message)
    if (!timing) requestAnimationFrame(timePaint)
    timing = true
  }

  return (message) => setTimeout(() => due.push(message) === 1 && drain(), DELAY_MS)
}
