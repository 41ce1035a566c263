// What the app and the replica do with the messages of a page that may have forged them.
import * as fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import { redactEvent } from './dom-events'
import { createAllowance, MAX_MESSAGE_LENGTH, MESSAGES_PER_SECOND } from './limits'
import { redact } from './redact'
import { Relay } from './relay'
import { markSelectors, sanitize } from './sanitize'

const node = (id, tagName, attributes, ...childNodes) => ({
  id,
  type: 2,
  tagName,
  attributes,
  childNodes,
})

it('ignores anything that is not one of its messages', async () => {
  const changed = vi.fn()
  const relay = new Relay(changed)
  const nearMiss = fc.record({
    type: fc.constantFrom('hello', 'input', 'stream', 'check', 'next'),
    seed: fc.string(),
  })
  await fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        nearMiss.map((it) => JSON.stringify(it)),
      ),
      (text) => {
        relay.hearLeader(text, '')
        relay.hearFollower(text, '')
      },
    ),
  )
  expect(changed).not.toHaveBeenCalled()
})

it('does not let an inner frame speak for the page', () => {
  const [relay, replica] = [new Relay(() => {}), vi.fn()]
  relay.hearReplica('{"type":"hello"}', replica, 'preview')
  for (const message of [
    { type: 'hello', seed: 7 },
    { type: 'stream', slot: '', part: '' },
  ]) {
    relay.hearLeader(JSON.stringify(message), '0')
  }
  expect(relay.state.seed).toBe(0)
  expect(replica).not.toHaveBeenCalled()
})

it('asks the leader for every picture of a video that the output cannot play', () => {
  const [relay, leader] = [new Relay(() => {}), vi.fn()]
  const stuck = () => JSON.parse(leader.mock.lastCall[0]).settings.stuck
  relay.start(leader, null)
  relay.hearReplica('{"type":"stuck"}', vi.fn(), 'output')
  expect(stuck()).toBe(true)
  relay.hearLeader('{"type":"hello","seed":1}', '')
  expect(stuck()).toBe(false)
})

it('holds a flood to its rate, and recovers', () => {
  const allows = createAllowance()
  const passed = (atMs) => Array.from({ length: 10_000 }).filter(() => allows(10, atMs)).length
  expect(allows(MAX_MESSAGE_LENGTH + 1, 0)).toBe(false)
  expect(passed(0)).toBe(4 * MESSAGES_PER_SECOND)
  expect(passed(1000)).toBe(MESSAGES_PER_SECOND)
})

it('takes scripts, handlers and sources out of a document and of later changes', () => {
  const body = node(
    1,
    'body',
    { ONLOAD: 'x', title: 'kept' },
    node(2, 'svg:SCRIPT', { href: 'x' }),
    node(3, 'link', { rel: 'prefetch' }),
  )
  sanitize({ data: { node: body } }, () => undefined)
  expect(body).toEqual(
    node(1, 'body', { title: 'kept' }, node(2, 'noscript', {}), node(3, 'link', {})),
  )

  const change = { id: 4, attributes: { src: 'x', srcdoc: 'x', width: '9' } }
  sanitize({ data: { attributes: [change] } }, () => 'IFRAME')
  expect(change.attributes).toEqual({ width: '9' })
})

it('rewrites state selectors, but not escaped names or media features', () => {
  expect(markSelectors('@media (hover:hover) { .md\\:hover\\:x:hover, a:focus-within {} }')).toBe(
    '@media (hover:hover) { .md\\:hover\\:x[data-mirror-hover], a[data-mirror-focus-within] {} }',
  )
})

it('leaves no password in any text', async () => {
  const secret = fc.string({ minLength: 4 })
  await fc.assert(
    fc.property(fc.string(), secret, fc.string(), (before, password, after) => {
      expect(redact(before + password + after, [password])).not.toContain(password)
    }),
  )
  expect([redact(' ab', ['ab']), redact('table', ['ab'])]).toEqual([' ••', 'table'])
})

it('hides a password in text and attributes, but keeps the classes', () => {
  const data = {
    adds: [
      {
        node: node(
          1,
          'p',
          { class: 'admin', title: 'admin' },
          { id: 2, type: 3, textContent: 'admin' },
        ),
      },
    ],
    texts: [{ value: 'is admin' }],
  }
  redactEvent({ data }, (text) => redact(text, ['admin']))
  expect(JSON.stringify(data).match(/"\w+":"[^"]*admin/g)).toEqual(['"class":"admin'])
})
