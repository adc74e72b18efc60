/** A fault in what a person gave us. Its message says what to change, and is shown without a stack. */
export class InputError extends Error {}

/** Runs `read`, putting `place` in front of any complaint about the input. */
export function locating<T>(place: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${place}: ${error.message}`) : error;
  }
}

/** A value as a message may show it: quoted, short, and with no control characters. */
export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
