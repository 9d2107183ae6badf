/** Reverts the write that returned it. */
export type UndoAction = () => void | Promise<void>;
