const port = Number(process.env.E2E_PORT ?? 8791);

/** A demo server on the built-in sample. */
export const SAMPLE_URL = `http://127.0.0.1:${port}`;

/** The same roads imported as an ordinary extract, so verdicts are not simulations and a real drive can start. */
export const EXTRACT_URL = `http://127.0.0.1:${port + 1}`;
