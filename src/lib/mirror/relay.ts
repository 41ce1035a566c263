// Carries one page's messages from its leader to the views that follow it, as the decision allows.
import type { Point } from '@/types/geometry'
import { decide, shownView, UNDECIDED, type Decision, type Happening } from './decision'
import { createMediaFinder } from './media-finder'
import {
  decode,
  fromFollower,
  fromLeader,
  fromReplica,
  type FromLeader,
  type LeaderSettings,
  type ToLeader,
  type ToReplica,
} from './wire'

/** Hands a string to one frame of a view. The top frame is ''. */
export type Post = (message: string, frame?: string) => void

export interface RelayState {
  decision: Decision
  leaderReady: boolean
  typing: boolean
  /** The leader's seed for `Math.random`. */
  seed: number
}

export class Relay {
  state: RelayState = { decision: UNDECIDED, leaderReady: false, typing: false, seed: 0 }

  private leader: Post | null = null
  private follower: Post | null = null
  private readonly replicas = new Map<Post, 'output' | 'preview'>()
  private finder = createMediaFinder()
  private active = false
  private recording = 0
  private scroll: Point | null = null
  private sent = { settings: '', shown: '' }

  constructor(private readonly onChange: (state: RelayState) => void) {}

  /** The leader is about to load the slide's address. */
  start(leader: Post, scroll: Point | null): void {
    this.leader = leader
    this.scroll = scroll
    this.happen({ type: 'started' })
  }

  /** The leader has no page to show. */
  stop(): void {
    this.update({ leaderReady: false, typing: false })
    this.happen({ type: 'opened' })
    this.happen({ type: 'stream', painted: false })
  }

  setActive(active: boolean): void {
    this.active = active
    this.update({})
  }

  happen(happening: Happening): void {
    this.update({ decision: decide(this.state.decision, happening) })
  }

  command(message: ToLeader): void {
    this.leader?.(JSON.stringify(message))
  }

  /** Sends every replica the whole document again. */
  resend(): void {
    this.recording += 1
    this.update({})
  }

  addFollower(post: Post): void {
    this.follower = post
  }

  removeReplica(post: Post): void {
    if (this.replicas.get(post) === 'output') this.happen({ type: 'stream', painted: false })
    this.replicas.delete(post)
    this.update({})
  }

  hearReplica(text: string, post: Post, use: 'output' | 'preview'): void {
    const message = decode(fromReplica, text)
    if (message?.type === 'hello') {
      this.replicas.set(post, use)
      this.sent.shown = ''
      this.resend()
    } else if (message && use === 'output' && this.state.leaderReady) {
      this.happen({ type: 'stream', painted: true })
    }
  }

  hearFollower(text: string, frame: string): void {
    const message = decode(fromFollower, text)
    if (message?.type === 'unsafe') this.happen(message)
    if (message?.type === 'ready' && frame === '') this.happen({ type: 'liveReady' })
    if (message?.type === 'verdict' && frame === this.finder.frame()) this.happen(message)
  }

  hearLeader(text: string, frame: string, nowMs: number): void {
    const message = decode(fromLeader, text)
    switch (message?.type) {
      case undefined:
        return
      case 'hello':
      case 'ready':
        return frame === '' ? this.advance(message) : undefined
      case 'typing':
        return this.update({ typing: message.typing })
      case 'touched':
      case 'unsafe':
        return this.happen(message)
      case 'stream':
        // An inner frame may draw in a slot, never in place of the page.
        if (frame === '' || message.slot !== '') for (const post of this.replicas.keys()) post(text)
        return
      case 'check':
        this.happen({ type: 'media', media: this.finder.note(frame, message.media, nowMs) })
    }
    // An answer may be needed while the follower still loads, and does nothing unless asked for.
    if (this.state.decision.live?.ready || message.type === 'response') this.follower?.(text, frame)
  }

  private advance(message: Extract<FromLeader, { type: 'hello' | 'ready' }>): void {
    if (message.type === 'ready') {
      this.update({ leaderReady: true })
      return this.happen({ type: 'loaded' })
    }
    this.finder = createMediaFinder()
    this.sent.settings = ''
    const decision = decide(this.state.decision, { type: 'opened' })
    if (this.scroll && !decision.browsed) this.command({ type: 'restore', scroll: this.scroll })
    this.update({ decision, seed: message.seed, typing: false })
  }

  private settings(): LeaderSettings {
    const { decision } = this.state
    const uses = [...this.replicas.values()]
    const watched = uses.includes('output') && shownView(decision) !== 'live'
    return {
      active: this.active,
      recording: uses.length > 0 ? this.recording : 0,
      audience: watched ? 'output' : uses.includes('preview') ? 'preview' : 'nobody',
      replay: !decision.live ? 'off' : decision.live.hasMedia ? 'answers' : 'input',
    }
  }

  private update(change: Partial<RelayState>): void {
    this.state = { ...this.state, ...change }
    const shown: ToReplica = { type: 'shown', shown: shownView(this.state.decision) !== 'live' }
    const settings: ToLeader = { type: 'settings', settings: this.settings() }
    const before = this.sent
    this.sent = { settings: JSON.stringify(settings), shown: JSON.stringify(shown) }
    if (this.sent.settings !== before.settings) this.leader?.(this.sent.settings)
    for (const [post, use] of this.replicas) {
      if (use === 'output' && this.sent.shown !== before.shown) post(this.sent.shown)
    }
    this.onChange(this.state)
  }
}
