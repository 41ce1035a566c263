// Mice and air controllers on a phone.
import { nativePointer, watchDevice } from '@modules/podium'
import type { Pointer } from './types'

const captures = new Set<object>()

export const pointer: Pointer = {
  capture(listener) {
    const subscription = nativePointer.addListener('onPointerSignal', ({ kind, x, y, steps }) =>
      listener(kind === 'wheel' ? { kind, steps, x, y } : { kind, x, y }),
    )
    captures.add(subscription)
    void nativePointer.setCaptured(true)
    return () => {
      subscription.remove()
      captures.delete(subscription)
      void nativePointer.setCaptured(captures.size > 0)
    }
  },

  watchConnection: (listener) => watchDevice(nativePointer, 'onPointerConnection', listener),
}
