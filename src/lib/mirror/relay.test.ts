import { expect, it } from 'vitest'
import { Relay } from './relay'

const PART = { type: 'stream', slot: '', part: '{"kind":"complete"}' }

function relayWithReplica() {
  const [recordings, drawn] = [[], []]
  const relay = new Relay(() => undefined)
  const say = (message) => relay.hearLeader(JSON.stringify(message), '')
  const join = () => relay.hearReplica('{"type":"hello"}', (text) => drawn.push(text), 'output')
  relay.start((text) => recordings.push(JSON.parse(text).settings.recording), null)
  join()
  say({ type: 'hello', seed: 1 })
  return { recordings, drawn, say, join }
}

it('draws nothing that a slide streams before it is ready to show', () => {
  const { recordings, drawn, say } = relayWithReplica()
  say(PART)
  expect([recordings.at(-1), drawn.length]).toEqual([0, 0])
  say({ type: 'ready' })
  say(PART)
  expect([recordings.at(-1), drawn.length]).toEqual([1, 1])
})

it('lets the next document keep the stream that it began, until a replica joins', () => {
  const { recordings, say, join } = relayWithReplica()
  say({ type: 'ready' })
  join()
  say({ type: 'hello', seed: 2 })
  expect(recordings.slice(-2)).toEqual([2, 1])
  join()
  expect(recordings.at(-1)).toBe(2)
})
