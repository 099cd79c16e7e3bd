/** A phone gives no chance to warn before an app is closed. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
