/** Hears what long work is busy with, and what share of that is done. */
export type Progress = (doing: string, share?: number) => void;
