// A phone's NetInfo hears of every change of network by itself.

export const onBrowserNetworkChange: (handler: () => void) => void = () => undefined;
