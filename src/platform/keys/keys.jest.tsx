import { hardware } from '@phone/stand-ins/podium'
import { keys } from '.'

const CLAIM = { keys: ['b', 'PageDown'], whileTyping: ['PageDown'] }

test('claimed keys are taken until the capture ends, and fewer while typing', () => {
  const heard = jest.fn()
  const stop = keys.capture(CLAIM, heard)
  expect(hardware.pressKey('x')).toBe(false)
  expect(hardware.pressKey('b', { typing: true })).toBe(false)
  hardware.pressKey('b', { repeat: true })
  hardware.pressKey('PageDown', { typing: true })
  stop()
  expect(hardware.pressKey('b')).toBe(false)
  expect(heard.mock.calls.flat()).toEqual([
    { key: 'b', repeat: true },
    { key: 'PageDown', repeat: false },
  ])
})

test('captures overlap: each hears its own keys, and one ending leaves the others', () => {
  const [first, second, other] = [jest.fn(), jest.fn(), jest.fn()]
  const stops = [
    keys.capture(CLAIM, first),
    keys.capture(CLAIM, second),
    keys.capture({ keys: ['F5'], whileTyping: [] }, other),
  ]
  stops[0]()
  hardware.pressKey('b')
  stops.forEach((stop) => stop())
  expect([first, second, other].map((heard) => heard.mock.calls.length)).toEqual([0, 1, 0])
})

test('the connection is reported at once and then only when it changes', async () => {
  const heard = jest.fn()
  const stop = keys.watchConnection(heard)
  await Promise.resolve()
  hardware.connect('keys')
  hardware.connect('keys')
  hardware.connect('keys', false)
  stop()
  hardware.connect('keys')
  expect(heard.mock.calls.flat()).toEqual([false, true, false])
})
