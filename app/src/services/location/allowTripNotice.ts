/** iOS shows its own location indicator, which needs no permission. */
export async function allowTripNotice(): Promise<void> {}
