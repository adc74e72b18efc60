/** A browser takes its tiles from the server. */
export const tileBundle = undefined;
