import { render, screen } from '@testing-library/react-native'
import { App } from '@/navigation/App'

test('a fresh install opens on the empty library', async () => {
  await render(<App />)
  expect(await screen.findByText('No presentations yet')).toBeOnTheScreen()
})
