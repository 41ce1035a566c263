// Carries one page's messages from its leader to the views that follow it, as the decision allows.
import { decode } from '@/lib/decode'
import { decide, shownView, UNDECIDED, type Decision, type Happening } from './decision'
import { fromFollower, fromLeader, fromReplica, type LeaderSettings, type ToLeader } from './wire'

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
  private documents = 0
  private active = false
  private recording = 0
  private restore: (() => Promise<void>) | null = null
  private stuck = false
  private sentSettings = ''

  constructor(private readonly onChange: (state: RelayState) => void) {}

  /** The leader is about to load the slide's address. `restore` scrolls it to where the slide was. */
  start(leader: Post, restore: (() => Promise<void>) | null): void {
    this.leader = leader
    this.restore = restore
    this.happen({ type: 'started' })
  }

  /** The leader has no page to show. */
  stop(): void {
    this.open(0)
    this.update({ leaderReady: false })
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

  /** True when it has just painted a document. */
  hearReplica(text: string, post: Post, use: 'output' | 'preview'): boolean {
    const message = decode(fromReplica, text)
    if (message?.type === 'hello') {
      this.replicas.set(post, use)
      this.resend()
    } else if (message?.type === 'stuck') {
      this.stuck = true
      this.update({})
    } else if (message && use === 'output' && this.state.leaderReady) {
      this.happen({ type: 'stream', painted: true })
    }
    return message?.type === 'painted'
  }

  hearFollower(text: string, frame: string): void {
    const message = decode(fromFollower, text)
    if (message?.type === 'unsafe') this.happen(message)
    if (message?.type === 'ready' && frame === '') this.happen({ type: 'liveReady' })
    if (message?.type === 'verdict' && frame === '') this.happen(message)
  }

  hearLeader(text: string, frame: string): void {
    const message = decode(fromLeader, text)
    switch (message?.type) {
      case undefined:
        return
      case 'hello':
        return frame === '' ? this.open(message.seed) : undefined
      case 'ready':
        return frame === '' ? void this.finishLoading() : undefined
      case 'typing':
        return this.update({ typing: message.typing })
      case 'touched':
      case 'unsafe':
        return this.happen(message)
      case 'stream':
        // A document streams until it is told not to.
        if (!this.state.leaderReady) return
        // An inner frame may draw in a slot, never in place of the page.
        if (frame === '' || message.slot !== '') for (const post of this.replicas.keys()) post(text)
        return
      case 'check':
        if (frame === '' && message.media !== 'none') this.happen({ type: 'media' })
    }
    if (this.state.decision.live?.ready) this.follower?.(text, frame)
  }

  private async finishLoading(): Promise<void> {
    const { documents } = this
    if (this.restore && !this.state.decision.browsed) await this.restore()
    if (documents !== this.documents) return
    this.update({ leaderReady: true, decision: decide(this.state.decision, { type: 'loaded' }) })
  }

  private open(seed: number): void {
    this.documents += 1
    this.recording = 1
    this.stuck = false
    this.sentSettings = ''
    const decision = decide(this.state.decision, { type: 'opened' })
    this.update({ decision, seed, typing: false })
  }

  private settings(): LeaderSettings {
    const { decision } = this.state
    const uses = [...this.replicas.values()]
    const watched = uses.includes('output') && shownView(decision) !== 'live'
    return {
      active: this.active,
      recording: uses.length > 0 && this.state.leaderReady ? this.recording : 0,
      audience: watched ? 'output' : uses.includes('preview') ? 'preview' : 'nobody',
      stuck: this.stuck,
      replay: !decision.live?.ready ? 'off' : decision.live.hasMedia ? 'answers' : 'input',
    }
  }

  private update(change: Partial<RelayState>): void {
    this.state = { ...this.state, ...change }
    const message: ToLeader = { type: 'settings', settings: this.settings() }
    const settings = JSON.stringify(message)
    if (settings !== this.sentSettings) this.leader?.(settings)
    this.sentSettings = settings
    this.onChange(this.state)
  }
}
