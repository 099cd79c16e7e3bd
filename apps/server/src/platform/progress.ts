/** Reports what a long job is doing, and what share of it is done. */
export type Progress = (doing: string, share?: number) => void;
