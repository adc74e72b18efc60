// A page has no background task: the browser decides whether its watcher runs while it is hidden.
export const startBackgroundLocation = (): Promise<void> => Promise.resolve();
export const stopBackgroundLocation = (): Promise<void> => Promise.resolve();
