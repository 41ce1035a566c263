// One window of a WebKit session, with real mouse and key input.
import type { Point } from '../../../src/types/geometry'
import type { Session } from './session'

export class WebKitWindow {
  private constructor(
    private readonly session: Session,
    private readonly handle: string,
  ) {}

  static async open(session: Session): Promise<WebKitWindow> {
    const { handle } = await session.send<{ handle: string }>('/window/new', { type: 'window' })
    return new WebKitWindow(session, handle)
  }

  load(url: string): Promise<void> {
    return this.send('/url', { url })
  }

  /** Gives the value of an expression, once it has settled. */
  evaluate<Value>(expression: string): Promise<Value> {
    return this.send('/execute/sync', { script: `return ${expression}`, args: [] })
  }

  async click(selector: string): Promise<void> {
    const presses = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }))
    await this.act('pointer', [
      { type: 'pointerMove', ...(await this.centreOf(selector)) },
      ...presses,
    ])
  }

  async scroll(selector: string, deltaY: number): Promise<void> {
    const turn = { type: 'scroll', ...(await this.centreOf(selector)), deltaX: 0, deltaY }
    // The driver ignores a wheel's second turn of the same size, so each is another wheel's.
    await this.act('wheel', [turn], crypto.randomUUID())
  }

  type(text: string): Promise<void> {
    const press = (value: string): object[] => ['keyDown', 'keyUp'].map((type) => ({ type, value }))
    return this.act('key', [...text].flatMap(press))
  }

  private async centreOf(selector: string): Promise<Point> {
    const { x, y, width, height } = await this.evaluate<DOMRect>(
      `document.querySelector('${selector}').getBoundingClientRect().toJSON()`,
    )
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) }
  }

  private act(type: string, actions: object[], id = type): Promise<void> {
    return this.send('/actions', { actions: [{ type, id, actions }] })
  }

  private async send<Result>(command: string, body: object): Promise<Result> {
    await this.session.send('/window', { handle: this.handle })
    return this.session.send(command, body)
  }
}
