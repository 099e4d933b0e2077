import type { SqlConnection } from '../connection/sql-connection';

export interface MigrationContext {
  /** In an open transaction, with foreign keys off. */
  readonly connection: SqlConnection;
  /** Reports the completed fraction, from 0 to 1. Work that grows with the notebook calls it after each batch. */
  readonly reportProgress: (progress: number) => void;
}

/** Changes the database and nothing else, so that a rollback undoes all of it. */
export type Migration = (context: MigrationContext) => Promise<void>;

/** Runs `migrations` in order. Each has an equal share of the progress. */
export async function runInSequence(migrations: readonly Migration[], context: MigrationContext): Promise<void> {
  for (const [index, migrate] of migrations.entries()) {
    await migrate({
      ...context,
      reportProgress: (progress) => context.reportProgress((index + progress) / migrations.length),
    });
    context.reportProgress((index + 1) / migrations.length);
  }
}
