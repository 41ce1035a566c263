import { button, createDeck, deckRow, goBack } from './driver/deck'
import { expect, test } from './fixtures'

test('check 1: a fresh install shows the empty Library and Create', async ({ app: { phone } }) => {
  await expect(phone.getByText('No presentations yet')).toBeVisible()
  await expect(button(phone, 'Create')).toBeVisible()
  await createDeck(phone, 'Talk')
  await goBack(phone)
  await expect(deckRow(phone, 'Talk')).toContainText('0 slides')
})
