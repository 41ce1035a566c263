// Streams the leader's document while anyone draws it: rrweb's events, and what rrweb leaves out.
import { EventType, IncrementalSource, record, type eventWithTime } from 'rrweb'
import { eachNodeIn, redactEvent } from '@/lib/mirror/dom-events'
import type { StreamPart } from '@/lib/mirror/wire'
import { stringify } from '@/page-script/common/line'
import { addRoot, listen, type Root } from '@/page-script/common/roots'
import { atMost } from '@/page-script/common/time'
import { streamFeeds } from '@/page-script/feed/send'
import type { Frames } from '@/page-script/leader/frames'
import { holdsSecret, publicValue, secretFilter } from '@/page-script/leader/secrets'
import type { Leader } from '@/page-script/leader/types'
import { streamAnimations } from './animations'
import { streamAssets } from './assets'
import { inBatches } from './batches'
import { exposeCustomStates } from './custom-states'
import { streamImages } from './images'
import { streamMotion } from './motion'
import { Recording, type Sweep } from './recording'
import { sparingFrames } from './spare-frames'
import { streamStates } from './states'

const FIRST_PICTURES_MS = 400
/** A page that records itself uses rrweb's own class names to leave parts out. */
const NO_CLASS = 'web-presentation-none'

/** The other sources are input, which `states` sends as its result, or pointer trails. */
const KEPT_SOURCES = [
  IncrementalSource.Mutation,
  IncrementalSource.StyleSheetRule,
  IncrementalSource.StyleDeclaration,
  IncrementalSource.AdoptedStyleSheet,
  IncrementalSource.Font,
  IncrementalSource.Selection,
]

function isKept(event: eventWithTime): boolean {
  if (event.type !== EventType.IncrementalSnapshot) return event.type === EventType.FullSnapshot
  return KEPT_SOURCES.includes(event.data.source)
}

export function streamDocument(
  leader: Leader,
  frames: Frames,
  ready: Promise<void>,
  onChange: () => void,
): void {
  const post = inBatches((part) => leader.send({ type: 'stream', slot: slot!, part }))
  const recording = new Recording((part: StreamPart) => post(stringify(part)))
  const streams = [
    streamStates,
    streamImages,
    streamFeeds,
    streamMotion,
    streamAnimations,
    streamAssets,
  ]
  const sweeps: Sweep[] = streams.map((stream) => stream(recording, leader))
  /** A frame of the parent's own origin is never given one, since the parent records it. */
  let slot = leader.nested ? null : ''
  let stop: (() => void) | undefined
  let waiting = false

  function placeFrame(frame: HTMLIFrameElement): void {
    const id = recording.idOf(frame)
    if (id === null || frame.contentDocument || !frame.contentWindow) return
    frames.giveSlot(frame.contentWindow, `${slot}/${id}`)
  }

  function emit(event: eventWithTime): void {
    if (!isKept(event)) return
    const added: HTMLIFrameElement[] = []
    eachNodeIn(event, ({ id, isShadow, type }) => {
      const node = record.mirror.getNode(id)
      if (node) recording.forget(node)
      if (node && (isShadow || type === 0)) addRoot(node.getRootNode() as Root)
      if (node?.nodeName === 'IFRAME') added.push(node as HTMLIFrameElement)
    })
    const filter = secretFilter()
    if (filter) redactEvent(event, (text, id = -1) => filter(text, record.mirror.getNode(id)))
    recording.send({ kind: 'dom', event: { ...event } })
    added.forEach(placeFrame)
    recording.changed()
    onChange()
  }

  async function restart(): Promise<void> {
    if (waiting) return
    waiting = true
    await ready
    waiting = false
    stop?.()
    stop = undefined
    recording.end()
    if (slot === null || leader.settings.recording === 0) return
    // Finds the passwords that were never typed, before anything is sent.
    holdsSecret()
    const run = recording.begin()
    stop = sparingFrames(() =>
      record({
        emit,
        collectFonts: true,
        maskInputOptions: { input: true, textarea: true } as object,
        maskInputFn: (value, field) => publicValue(field, value),
        blockClass: NO_CLASS,
        maskTextClass: NO_CLASS,
        slimDOMOptions: { comment: true },
        sampling: { mousemove: false, mouseInteraction: false },
      }),
    )
    const unsent = sweeps.flatMap((sweep) => sweep() ?? [])
    // With nothing to wait for, the whole document leaves as one message.
    if (unsent.length > 0) await atMost(FIRST_PICTURES_MS, unsent)
    if (recording.run === run) recording.send({ kind: 'complete' })
  }

  exposeCustomStates()
  listen(['load'], ({ target }) => {
    if ((target as Node).nodeName === 'IFRAME') placeFrame(target as HTMLIFrameElement)
  })
  // A frame starts again when its parent does, which gives it a new slot.
  leader.on('recording', () => (!leader.nested || !leader.settings.recording) && void restart())
  frames.onSlot((given) => {
    if (given === slot && recording.run) return
    slot = given
    void restart()
  })
  if (!leader.nested) void restart()
}
