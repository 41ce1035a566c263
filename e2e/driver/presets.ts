// The Crop and Highlight tool.
import { expect, type Page } from '@playwright/test'
import type { Rect } from '../../src/types/geometry'
import { button } from './deck'

interface Preset {
  kind: 'crop' | 'highlight'
  /** In fractions of the slide. */
  rect: Rect
  name?: string
  onEntry?: boolean
}

/** From Slide Detail, and back to it. */
export async function addPreset(phone: Page, { kind, rect, name, onEntry }: Preset): Promise<void> {
  await button(phone, `Add ${kind}`).click()
  await phone.getByRole('switch', { name: 'Keep the output’s shape' }).setChecked(false)
  const measures = { Width: rect.w, Height: rect.h, Left: rect.x, Top: rect.y }
  for (const [label, fraction] of Object.entries(measures)) {
    await phone.getByRole('textbox', { name: `${label} %` }).fill((fraction * 100).toFixed(1))
  }
  if (name) await phone.getByRole('textbox', { name: 'Name' }).fill(name)
  if (onEntry) await phone.getByRole('switch', { name: 'Active on entry' }).check()
  await button(phone, 'Save').click()
  await expect(button(phone, `Add ${kind}`)).toBeVisible()
}
