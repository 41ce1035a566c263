// The audience's side: plugs the output window in and out, and reads its pixels.
import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'
import { openTools } from './show'

export const FULL_HD = { width: 1920, height: 1080 }

export type Rgb = [red: number, green: number, blue: number]

/** Opens the output window from a running show, and gives that window. */
export async function plugDisplay(phone: Page, size = FULL_HD): Promise<Page> {
  await openTools(phone)
  const [output] = await Promise.all([
    phone.context().waitForEvent('page'),
    phone.getByRole('button', { name: 'Open output window' }).press('Enter'),
  ])
  await output.setViewportSize(size)
  await output.waitForFunction(
    ({ width, height }) => {
      const box = document.querySelector('[data-testid="stage"]')?.getBoundingClientRect()
      return box?.width === width && box.height === height
    },
    size,
    { polling: 20 },
  )
  return output
}

export async function unplug(output: Page): Promise<void> {
  await output.close()
}

export async function screenPixels(page: Page): Promise<PNG> {
  return PNG.sync.read(await page.screenshot())
}

/** `x` and `y` are fractions of the picture. */
export function colourAt({ data, width, height }: PNG, x: number, y: number): Rgb {
  const column = Math.min(width - 1, Math.floor(x * width))
  const start = (Math.min(height - 1, Math.floor(y * height)) * width + column) * 4
  return [data[start]!, data[start + 1]!, data[start + 2]!]
}

/** Colours far enough apart to be told apart after JPEG and video coding. */
export const COLOURS = {
  black: [0, 0, 0],
  placeholder: [26, 22, 18],
  white: [255, 255, 255],
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  cyan: [0, 255, 255],
  magenta: [255, 0, 255],
} satisfies Record<string, Rgb>

/** The name of the nearest of `COLOURS`, or `rgb(…)` when none is near. */
export function colourName(colour: Rgb): string {
  const distance = (other: Rgb): number =>
    Math.max(...other.map((value, channel) => Math.abs(value - colour[channel]!)))
  const [name, nearest] = Object.entries(COLOURS).sort(
    (a, b) => distance(a[1]) - distance(b[1]),
  )[0]!
  return distance(nearest) <= 45 ? name : `rgb(${colour.join(', ')})`
}

/** For `expect.poll`: the name of the colour at a point of the window, by default its centre. */
export async function colourOn(page: Page, x = 0.5, y = 0.5): Promise<string> {
  return colourName(colourAt(await screenPixels(page), x, y))
}

/** `paintedAt` is in milliseconds since 1970. */
export type Frame = PNG & { paintedAt: number }

/** Adds a small picture of each frame that the window paints to `frames`, until `stop`. */
export async function recordFrames(
  page: Page,
): Promise<{ frames: Frame[]; stop(): Promise<void> }> {
  const session = await page.context().newCDPSession(page)
  const frames: Frame[] = []
  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    void Promise.allSettled([session.send('Page.screencastFrameAck', { sessionId })])
    const picture = PNG.sync.read(Buffer.from(data, 'base64'))
    frames.push(Object.assign(picture, { paintedAt: (metadata.timestamp ?? NaN) * 1000 }))
  })
  await session.send('Page.startScreencast', { format: 'png', maxWidth: 160, maxHeight: 90 })
  return { frames, stop: () => session.detach() }
}

/** The name of every colour in a picture, but for its outermost pixels, which scaling blurs. */
export function coloursIn({ data, width, height }: PNG): string[] {
  const seen = new Set<number>()
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) seen.add(data.readUIntBE((y * width + x) * 4, 3))
  }
  return [...new Set([...seen].map((rgb) => colourName([rgb >> 16, (rgb >> 8) & 255, rgb & 255])))]
}
