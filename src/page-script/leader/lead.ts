// The script of the phone's view: it reports what the presenter does and what the page shows.
import type { FromLeader, LeaderSettings, ToLeader } from '@/lib/mirror/wire'
import type { Line } from '@/page-script/common/line'
import { newSeed, seedRandom } from '@/page-script/common/random'
import { paintable } from '@/page-script/common/time'
import { streamDocument } from '@/page-script/stream/stream'
import { shareAnswers } from './answers'
import { captureInput } from './capture'
import { reportChecks } from './checks'
import { linkFrames } from './frames'
import { actRemotely } from './remote'
import { watchSecrets } from './secrets'
import { keepSilence } from './silence'
import type { Leader } from './types'

export function lead(line: Line<FromLeader, ToLeader>, noteGesture: () => void): void {
  const listeners: [keyof LeaderSettings, () => void][] = []
  let onBriefed: () => void
  const leader: Leader = {
    nested: line.nested,
    settings: { active: false, recording: 1, audience: 'nobody', stuck: false, replay: 'off' },
    briefed: new Promise((resolve) => (onBriefed = resolve)),
    touched: false,
    acting: false,
    send: line.send,
    on: (setting, listener) => void listeners.push([setting, listener]),
  }
  function apply(settings: LeaderSettings): void {
    const before = leader.settings
    leader.settings = settings
    onBriefed()
    frames.tellChildren()
    for (const [name, listener] of listeners) if (before[name] !== settings[name]) listener()
  }

  const frames = linkFrames(leader, apply)
  watchSecrets()
  keepSilence(leader)
  shareAnswers(leader)
  const ready = paintable()
  const check = reportChecks(leader, ready)
  captureInput(leader, check)
  streamDocument(leader, frames, ready, check)
  const act = actRemotely(leader, frames)
  if (line.nested) return

  const seed = newSeed()
  seedRandom(seed)
  line.onReceive((message) => {
    if (message.type === 'settings') return apply(message.settings)
    noteGesture()
    act(message)
  })
  const hello = { type: 'hello', seed } as const
  line.send(hello)
  void ready.then(() => line.send({ type: 'ready' }))
  // A phone may bring a document back from its history cache, script and all.
  addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return
    apply({ ...leader.settings, recording: 0, replay: 'off' })
    line.send(hello)
    line.send({ type: 'ready' })
  })
}
