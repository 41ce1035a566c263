import type { FromLeader, LeaderSettings } from '@/lib/mirror/wire'

/** What the parts of the leader's script share. */
export interface Leader {
  nested: boolean
  settings: LeaderSettings
  /** Resolves once the app has sent the settings. A fast page can be ready before that. */
  briefed: Promise<void>
  /** The presenter has acted in this document. */
  touched: boolean
  /** True while the app acts for the presenter, whose events the browser does not mark as trusted. */
  acting: boolean
  send(message: FromLeader): void
  /** Calls `listener` whenever that setting changes. */
  on(setting: keyof LeaderSettings, listener: () => void): void
}
