/** A phone has the app's files installed. */
export async function keepAppFiles(): Promise<void> {}
