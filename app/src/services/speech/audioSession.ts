/** Outside iOS, the speech engine looks after its own audio. */
export async function takeAudio(): Promise<void> {}

export async function releaseAudio(): Promise<void> {}
