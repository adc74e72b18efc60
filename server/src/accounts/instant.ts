export const isoInstant = (atMs: number): string => new Date(atMs).toISOString();
