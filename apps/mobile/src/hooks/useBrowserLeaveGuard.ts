// A phone app has no page to close or reload; see the web twin.
export const useBrowserLeaveGuard: (isActive: boolean) => void = () => {};
