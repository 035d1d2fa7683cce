// A phone app has no page to close or reload; see the web twin.
export const useUnloadWarning: (isActive: boolean) => void = () => {};
