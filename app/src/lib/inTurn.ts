/** Makes calls of `task` wait for each other, so that none works from a state that an earlier one is still changing. */
export function inTurn<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let last = Promise.resolve();
  return (...args) => {
    const run = (): Promise<void> => task(...args);
    return (last = last.then(run, run));
  };
}
