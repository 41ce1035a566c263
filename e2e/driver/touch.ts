// Fingers on the phone's screen, as the browser gets them from real hardware.
import type { Page } from '@playwright/test'
import type { Point } from '../../src/types/geometry'

export interface Hand {
  down(...fingers: Point[]): Promise<void>
  /** Moves every finger that is down, in even steps. */
  move(...fingers: Point[]): Promise<void>
  up(): Promise<void>
  /** After two fingers, DevTools sends every later touch to the frame that they were on. */
  tap(...fingers: Point[]): Promise<void>
  pinch(centre: Point, scale: number): Promise<void>
  drag(from: Point, to: Point): Promise<void>
}

const STEPS = 6

/** The browser sends a touch to a frame or to what covers it by the picture that it last drew. */
async function painted(phone: Page): Promise<void> {
  await phone.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame)
  })
}

export async function handOn(phone: Page): Promise<Hand> {
  const session = await phone.context().newCDPSession(phone)
  let held: Point[] = []

  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]) {
    held = fingers
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }))
    await session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }

  function steps(to: Point[]): Point[][] {
    return Array.from({ length: STEPS }, (_, step) =>
      held.map(({ x, y }, id) => ({
        x: x + ((to[id]!.x - x) * (step + 1)) / STEPS,
        y: y + ((to[id]!.y - y) * (step + 1)) / STEPS,
      })),
    )
  }

  const hand: Hand = {
    async down(...fingers) {
      await painted(phone)
      await send('touchStart', fingers)
    },
    up: () => send('touchEnd', []),
    async move(...to) {
      await Promise.all(steps(to).map((fingers) => send('touchMove', fingers)))
    },
    // Sent together, so that a slow machine does not make a hold of them.
    async tap(...fingers) {
      await painted(phone)
      await Promise.all([send('touchStart', fingers), hand.up()])
    },
    async pinch(centre, scaleFactor) {
      const gesture = { ...centre, scaleFactor, relativeSpeed: 200 }
      await session.send('Input.synthesizePinchGesture', { ...gesture, gestureSourceType: 'touch' })
    },
    async drag(from, to) {
      await painted(phone)
      await Promise.all([send('touchStart', [from]), hand.move(to), hand.up()])
    },
  }
  return hand
}
