/** On a phone, the system draws notifications and opens its own settings. */
export function PageNotices(): null {
  return null;
}
