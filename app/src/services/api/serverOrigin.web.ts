/** The server that serves the page also serves the API. */
export const serverOrigin = (): string | null => window.location.origin;
