// Both directions of one view's script bridge, with what the view sends held to its allowance.
import { useCallback, useRef, useState, type RefObject } from 'react'
import { createAllowance, MAX_MESSAGE_LENGTH } from '@/lib/mirror/limits'
import type { Post } from '@/lib/mirror/relay'
import type { WebSurfaceHandle } from '@/platform/web-view/types'

/** Long enough for the allowance to cover what `onLoss` asks for. */
const RECOVERY_MS = 2000

interface Bridge {
  surface: RefObject<WebSurfaceHandle | null>
  post: Post
  onMessage: (text: string, frame?: string) => void
}

/** `onLoss` is called a little after messages came too fast and some were dropped. */
export function useBridge(
  hear: (text: string, frame: string, reply: Post) => void,
  onLoss?: () => void,
): Bridge {
  const surface = useRef<WebSurfaceHandle>(null)
  const recovering = useRef(false)
  const [allows] = useState(createAllowance)
  const post = useCallback<Post>((message, frame) => surface.current?.post(message, frame), [])

  function onMessage(text: string, frame = ''): void {
    if (allows(text.length, Date.now())) return hear(text, frame, post)
    if (recovering.current || text.length > MAX_MESSAGE_LENGTH) return
    recovering.current = true
    setTimeout(() => {
      recovering.current = false
      onLoss?.()
    }, RECOVERY_MS)
  }

  return { surface, post, onMessage }
}
