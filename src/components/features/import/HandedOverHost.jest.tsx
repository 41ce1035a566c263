import { press, sees, until } from '@phone/drive'
import { pdfText } from '@phone/stand-ins/podium'
import { act, render, screen } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { addEventListener } from 'expo-linking'
import { repository } from '@/data/repository'
import { App } from '@/navigation/App'

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
}))
jest.mock('@/stores/import/pdf-fill-in', () => ({
  fillInSlides: async () => [],
  resumeReading: async () => {},
}))

async function openFromMail(name) {
  const file = new File(Paths.document, 'Inbox', name)
  file.parentDirectory.create({ idempotent: true })
  await file.write(pdfText(2))
  await act(async () => addEventListener.mock.lastCall[1]({ url: file.uri }))
  return file
}

// An open PDF holds a timer, which would keep Jest running.
afterEach(async () => {
  for (const { id } of await repository.presentations.list())
    await repository.presentations.remove(id)
})

test('a PDF from another app is offered, never during a show, and leaves no copy', async () => {
  await render(<App />)
  await sees('No presentations yet')
  const accepted = await openFromMail('Budget.pdf')
  await press('New presentation')
  await sees('2 slides')
  await sees('Budget')
  await until(() => expect(accepted.exists).toBe(false))

  await press('Preview')
  await until(() => screen.getByTestId('show-rehearsal'))
  const declined = await openFromMail('Other.pdf')
  expect(screen.queryByText(/Other\.pdf/)).toBeNull()
  await press('End show')
  await until(() => screen.getByText(/Other\.pdf/))
  await press('Cancel')
  await until(() => expect(declined.exists).toBe(false))
})
