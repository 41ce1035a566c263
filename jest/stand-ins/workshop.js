// The workshop with no web view: its reader finds "Title N" and the notes "Secret N" on page N.
import { createBirpc } from 'birpc'

const reader = {
  async open() {},
  readPage: async (page) => ({ title: `Title ${page}`, notes: `Secret ${page}`, links: [] }),
}

export const workshop = {
  Host: () => null,

  connect(_name, { onMessage }) {
    let send
    createBirpc(reader, { post: onMessage, on: (listener) => void (send = listener) })
    return { send, close() {} }
  },
}
