// What a browser needs to behave like an installed app. A phone's own build is one already.

export const registerServiceWorker: () => void = () => undefined;
export const useReloadOnNewRelease: (safeToReload: boolean) => void = () => undefined;
export const tintTitleBar: (colour: string) => void = () => undefined;
