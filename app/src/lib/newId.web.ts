/** A random UUID. `crypto.randomUUID` is missing from pages served over plain HTTP, as on a home network. */
export function newId(): string {
  const url = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(url);
  return url.slice(url.lastIndexOf('/') + 1);
}
