import { hardware } from '@phone/stand-ins/podium'
import { pointer } from '.'

test('motion, buttons and the wheel are taken until the last capture ends', () => {
  const heard = jest.fn()
  const stop = pointer.capture(heard)
  pointer.capture(jest.fn())()
  hardware.sendPointer('move', 0.1, 0.2)
  hardware.sendPointer('press', 0.3, 0.4)
  hardware.sendPointer('wheel', 0.5, 0.6, -2)
  stop()
  expect(hardware.sendPointer('move', 0, 0)).toBe(false)
  expect(heard.mock.calls.flat()).toEqual([
    { kind: 'move', x: 0.1, y: 0.2 },
    { kind: 'press', x: 0.3, y: 0.4 },
    { kind: 'wheel', x: 0.5, y: 0.6, steps: -2 },
  ])
})

test('a change that comes before the first answer is not undone by it', async () => {
  const heard = jest.fn()
  const stop = pointer.watchConnection(heard)
  hardware.connect('pointer')
  await Promise.resolve()
  stop()
  expect(heard.mock.calls.flat()).toEqual([true])
})
