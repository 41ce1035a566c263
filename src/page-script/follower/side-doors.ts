// Shuts the ways past `fetch` by which a tap on a video or WebGL page could reach a server.
import { addPolicy } from '@/page-script/common/policy'
import { callOf, reachesServer } from '@/page-script/common/requests'
import { setTimeout } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'

const NO_NEW_CODE = "script-src 'unsafe-inline' 'unsafe-eval' data: blob:; frame-src data: blob:"

export interface SideDoors {
  shut(): void
  /** No guard reaches into a worker, so none hears what the page tells it during `replay`. */
  withoutWorkers<Result>(replay: () => Result): Result
}

export function guardSideDoors(refused: () => void): SideDoors {
  let shut = false
  let replaying = false

  // An image that is never put in the document may be there only for its request, such as a vote.
  const source = Object.getOwnPropertyDescriptor(HTMLImageElement.prototype, 'src')!
  Object.defineProperty(HTMLImageElement.prototype, 'src', {
    ...source,
    set(this: HTMLImageElement, address: string) {
      const load = (): void => source.set!.call(this, address)
      if (!shut || this.isConnected || !reachesServer(callOf('GET', address))) return load()
      setTimeout(() => (this.isConnected ? load() : refused()))
    },
  })
  wrap(Worker.prototype, 'postMessage', (post) => (replaying ? refused() : post()))
  addEventListener('securitypolicyviolation', ({ originalPolicy }) => {
    if (originalPolicy === NO_NEW_CODE) refused()
  })

  return {
    shut() {
      shut = true
      addPolicy(NO_NEW_CODE)
    },
    withoutWorkers(replay) {
      replaying = shut
      try {
        return replay()
      } finally {
        replaying = false
      }
    },
  }
}
