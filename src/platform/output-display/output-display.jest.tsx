import { hardware } from '@phone/stand-ins/podium'
import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { displayWindow } from '.'

const settle = () => act(async () => undefined)

jest.useFakeTimers()

afterEach(async () => {
  await act(async () => {
    displayWindow.release()
    jest.runOnlyPendingTimers()
    hardware.unplugDisplay()
  })
})

test('a display that is there already is taken by hold and given back by release', async () => {
  hardware.plugDisplay({ width: 640, height: 360, pixelRatio: 3 })
  expect(displayWindow.current()).toBeNull()
  displayWindow.hold()
  await settle()
  expect(displayWindow.current()).toEqual({ size: { width: 640, height: 360 }, pixelRatio: 3 })
  displayWindow.release()
  // Not while the screen with the notes is still sliding away.
  expect(hardware.isDisplayHeld()).toBe(true)
  jest.runOnlyPendingTimers()
  expect(displayWindow.current()).toBeNull()
  expect(hardware.isDisplayHeld()).toBe(false)
})

test('plugging, unplugging and replugging are each told once', async () => {
  const widths = []
  const stop = displayWindow.subscribe(() => widths.push(displayWindow.current()?.size.width))
  displayWindow.hold()
  await settle()
  hardware.plugDisplay()
  hardware.plugDisplay()
  hardware.unplugDisplay()
  hardware.plugDisplay({ width: 1024, height: 768, pixelRatio: 1 })
  stop()
  hardware.unplugDisplay()
  expect(widths).toEqual([1920, undefined, 1024])
})

test('the portal gives its child the size of the display, also after a change of mode', async () => {
  displayWindow.hold()
  hardware.plugDisplay()
  await settle()
  await render(
    <displayWindow.Portal>
      <Text>slide</Text>
    </displayWindow.Portal>,
  )
  const child = () => screen.getByText('slide', { includeHiddenElements: true }).parent
  expect(child()).toHaveStyle({ width: 1920, height: 1080 })
  await act(async () => hardware.plugDisplay({ width: 1280, height: 720, pixelRatio: 1 }))
  expect(child()).toHaveStyle({ width: 1280, height: 720 })
})
