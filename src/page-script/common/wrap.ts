// Replaces a method of the page's world with one that can call the original.

type Method = (...args: never[]) => unknown

/** A proxy keeps the name, length and statics that pages test for. Absent methods stay absent. */
export function wrap<Owner extends object, Name extends keyof Owner>(
  owner: Owner | undefined,
  name: Name,
  replacement: (
    original: () => ReturnType<Extract<Owner[Name], Method>>,
    self: Owner,
    args: Parameters<Extract<Owner[Name], Method>>,
  ) => unknown,
): void {
  if (typeof owner?.[name] !== 'function') return
  owner[name] = new Proxy(owner[name] as Method, {
    apply: (method, self, args) =>
      replacement(() => Reflect.apply(method, self, args), self, args as never),
  }) as Owner[Name]
}
