/** Reverts all that an operation has changed. */
export type UndoAction = () => Promise<void>;
