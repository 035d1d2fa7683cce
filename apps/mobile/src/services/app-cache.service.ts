// A phone app is already on the device, and its store updates it; see the web twin.
export const keepAppForOffline: (onNewRelease: () => void) => Promise<void> = async () => {};
