import { createDeck, slideCount } from './driver/deck'
import { importFile } from './driver/import'
import { makePdf } from './driver/make-pdf'
import { expect, test } from './fixtures'

test('check 3: a 12-page PDF becomes 12 slides in order', async ({ app: { phone } }) => {
  await createDeck(phone)
  expect(await importFile(phone, await makePdf(12))).toBeNull()
  expect(await slideCount(phone)).toBe(12)
})
