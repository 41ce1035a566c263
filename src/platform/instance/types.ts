/**
 * Resolves when this is the only running copy of the app, which it then stays. `onWait` is called
 * if another must close first.
 */
export type BecomeOnlyInstance = (onWait: () => void) => Promise<void>
