// Lets the follower read the storage and cookies that it shares with the leader, and change none.
import { parseCookie } from '@/lib/web/cookie'
import { wrap } from '@/page-script/common/wrap'

/** A copy taken now, since a replayed click must not see what the leader's click just stored. */
function privateCopy(shared: Storage): Storage {
  const items = new Map<string, string>(Object.entries(shared))
  const methods = {
    getItem: (key: unknown) => items.get(String(key)) ?? null,
    setItem: (key: unknown, value: unknown) => void items.set(String(key), String(value)),
    removeItem: (key: unknown) => void items.delete(String(key)),
    clear: () => items.clear(),
    key: (index: number) => [...items.keys()][index] ?? null,
    get length() {
      return items.size
    },
  }
  return new Proxy(Object.create(Storage.prototype), {
    get: (_, key: string) => (key in methods ? Reflect.get(methods, key) : items.get(key)),
    set: (_, key: string, value) => !!items.set(key, String(value)),
    has: (_, key: string) => key in methods || items.has(key),
    deleteProperty: (_, key: string) => items.delete(key) || true,
    ownKeys: () => [...items.keys()],
    getOwnPropertyDescriptor: (_, key: string) =>
      items.has(key)
        ? { value: items.get(key), enumerable: true, configurable: true, writable: true }
        : undefined,
  })
}

function keepCookiesPrivate(): void {
  const shared = Object.getOwnPropertyDescriptor(Document.prototype, 'cookie')!
  const nameOf = (pair: string): string => pair.split('=')[0]!.trim()
  /** Null for a cookie that this view has removed. */
  const own = new Map<string, string | null>()
  Object.defineProperty(Document.prototype, 'cookie', {
    ...shared,
    get() {
      const others = (shared.get!.call(this) as string).split('; ')
      const pairs = [...others.filter((pair) => !own.has(nameOf(pair))), ...own.values()]
      return pairs.filter(Boolean).join('; ')
    },
    set(line: string) {
      const expires = parseCookie(line, Date.now())?.expirationDate ?? Infinity
      const removed = expires * 1000 <= Date.now()
      own.set(nameOf(line), removed ? null : line.split(';')[0]!.trim())
    },
  })
}

function refuse(): never {
  throw new DOMException('Storage is not available in this view.', 'SecurityError')
}

export function keepStoragePrivate(): void {
  for (const name of ['localStorage', 'sessionStorage'] as const) {
    // Taken at first use if not now: reading throws in a frame that is denied storage.
    let copy: Storage | undefined
    const { get } = Object.getOwnPropertyDescriptor(window, name)!
    const read = (): Storage => (copy ??= privateCopy(get!.call(window)))
    Object.defineProperty(window, name, { get: read })
    void Promise.allSettled([(async () => read())()])
  }
  // For a script that started first and holds the real storage.
  for (const name of ['setItem', 'removeItem', 'clear'] as const) {
    wrap(Storage.prototype, name, () => undefined)
  }
  keepCookiesPrivate()

  // These cannot be copied at once. Pages expect a refusal, as in a private window.
  wrap(IDBFactory.prototype, 'open', refuse)
  wrap(IDBFactory.prototype, 'deleteDatabase', refuse)
  wrap(window.CacheStorage?.prototype, 'open', async () => refuse())
  wrap(window.CacheStorage?.prototype, 'delete', async () => refuse())
  wrap(window.StorageManager?.prototype, 'getDirectory', async () => refuse())
  wrap(window.LockManager?.prototype, 'request', async () => refuse())
  wrap(window.Clipboard?.prototype, 'writeText', async () => undefined)
  wrap(BroadcastChannel.prototype, 'postMessage', () => undefined)
  Reflect.deleteProperty(window, 'cookieStore')
  Reflect.deleteProperty(Navigator.prototype, 'serviceWorker')
  Reflect.deleteProperty(Navigator.prototype, 'storageBuckets')
  // The leader's writes would arrive here as well as being replayed.
  addEventListener('storage', (event) => event.stopImmediatePropagation(), true)
}
