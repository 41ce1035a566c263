import { hardware } from '@phone/stand-ins/podium'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { useOutputAspect } from './useOutputAspect'

test('Match display takes the shape of a display that no show is holding', async () => {
  hardware.plugDisplay({ width: 1024, height: 768, pixelRatio: 1 })
  const { result, rerender } = await renderHook(useOutputAspect, { initialProps: '16:10' })
  expect([result.current, hardware.isDisplayHeld()]).toEqual([16 / 10, false])

  await rerender('match')
  await waitFor(() => expect(result.current).toBe(4 / 3))
  await act(async () => hardware.unplugDisplay())
  expect(result.current).toBe(16 / 9)

  await rerender('16:9')
  await waitFor(() => expect(hardware.isDisplayHeld()).toBe(false), { timeout: 4000 })
})
