import { expect, test } from './fixtures'

test('check 1: a fresh install shows the empty Library and Create', async ({ app: { phone } }) => {
  await expect(phone.getByText('No presentations yet')).toBeVisible()
  await phone.getByRole('button', { name: 'Create' }).click()
  await expect(phone.getByText('Untitled')).toBeVisible()
})
