// Reads and writes a site's cookies for its scripts, within what a script may see and do.
import { formatCookies, parseCookie } from '@/lib/web/cookie'

export async function readCookies(url: string): Promise<string> {
  const cookies = await chrome.cookies.getAll({ url, partitionKey: {} })
  return formatCookies(cookies.filter((cookie) => !cookie.httpOnly && isOurs(cookie)))
}

/** A partitioned cookie is the view's only if it was set under the app. */
function isOurs({ partitionKey }: chrome.cookies.Cookie): boolean {
  return !partitionKey?.topLevelSite || partitionKey.topLevelSite === location.origin
}

/** A cookie that the browser refuses is dropped in silence, as on the web. */
export async function writeCookie(url: string, line: string): Promise<void> {
  const cookie = parseCookie(line, Date.now())
  if (!cookie) return
  const { name, path } = cookie
  const rivals = await chrome.cookies.getAll({ url: path ? new URL(url).origin + path : url, name })
  if (rivals.some((rival) => rival.httpOnly)) return
  await Promise.allSettled([chrome.cookies.set({ url, ...cookie })])
}
