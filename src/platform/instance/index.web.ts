// The desktop can open the app in several windows. The browser frees the lock when its holder goes.
import type { BecomeOnlyInstance } from './types'

const LOCK = 'app'

function take(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null)
        return lock && new Promise<never>(() => undefined)
      })
      .catch(reject)
  })
}

export const becomeOnlyInstance: BecomeOnlyInstance = async (onWait) => {
  if (await take({ ifAvailable: true })) return
  onWait()
  await take({})
}
