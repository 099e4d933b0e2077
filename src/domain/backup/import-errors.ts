import { LimitExceededError } from '@domain/errors/errors';

/** An import would make the notebook too large to back up. */
export class NotebookFullError extends LimitExceededError {
  override readonly name = 'NotebookFullError';
}

/** A recipe was edited or deleted after the cook had decided what to do with it. */
export class StalePreviewError extends Error {
  override readonly name = 'StalePreviewError';

  constructor(recipeId: string) {
    super(`Recipe "${recipeId}" no longer has the expected revisionId`);
  }
}
