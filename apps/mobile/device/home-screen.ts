// What a browser needs to behave like an installed app. A phone's own build is one already.

export const keepAppOnDevice: () => void = () => undefined;
export const useNewRelease: (nothingToLose: boolean) => void = () => undefined;
export const tintTitleBar: (colour: string) => void = () => undefined;
