/** Short texts that are never stored in plain form. A name is a path in app storage. */
export interface Secrets {
  get(name: string): Promise<string | undefined>
  set(name: string, value: string): Promise<void>
  /** A missing one is no error. */
  remove(name: string): Promise<void>
}
