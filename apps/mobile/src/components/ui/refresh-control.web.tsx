// In a browser the control does nothing but wrap its scroll view in one more view.
export const refreshControlFor = (): undefined => undefined;
