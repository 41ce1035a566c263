// Measures what the presenter's gestures and keys have done.
import { expect, type Page } from '@playwright/test'
import type { Point } from '../../src/types/geometry'
import { readPageNumber } from './make-pdf'
import { screenPixels } from './output'

/** Large enough to read, and quick to capture. */
export const SMALL_DISPLAY = { width: 960, height: 540 }

/** Where a point of the frame, in fractions, is on the phone's screen. */
export async function onStage(phone: Page, x: number, y: number): Promise<Point> {
  const frame = phone.getByTestId('touch-stage').getByTestId('stage').locator('> div')
  const box = (await frame.boundingBox())!
  return { x: box.x + x * box.width, y: box.y + y * box.height }
}

/** By the pixels of a numbered PDF on the output. */
export async function expectPage(output: Page, pageNumber: number): Promise<void> {
  await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(pageNumber)
}

/** By what a single screen tells a screen reader. */
export async function expectSlide(phone: Page, number: number): Promise<void> {
  await expect(phone.getByRole('slider', { name: 'Slide' })).toHaveAttribute(
    'aria-valuenow',
    String(number),
  )
}

/** The middle of the laser's red in a window, in fractions of it, or null where there is none. */
export async function laserIn(window: Page): Promise<Point | null> {
  const { data, width, height } = await screenPixels(window)
  const sum = { x: 0, y: 0, count: 0 }
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (data.readUIntBE(pixel * 4, 3) !== 0xff2436) continue
    sum.x += (pixel % width) + 0.5
    sum.y += Math.floor(pixel / width) + 0.5
    sum.count++
  }
  return sum.count ? { x: sum.x / sum.count / width, y: sum.y / sum.count / height } : null
}

export async function expectLaser(window: Page, at: Point | null): Promise<void> {
  await expect
    .poll(() => laserIn(window))
    .toEqual(at && { x: expect.closeTo(at.x, 1.7), y: expect.closeTo(at.y, 1.7) })
}
