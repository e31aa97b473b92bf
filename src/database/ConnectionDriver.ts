import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';

import { DeviceError, RuleError } from '@/domain/errors';
import type { SqlConnection, SqlResult } from '@/platform/storage';

import { decodeRows, encodeParameter } from './columnCodec';

/** The native library reports no result codes, so known failures are recognized by SQLite's message. */
function translateSqlError(error: unknown): unknown {
  const message = String(error);
  if (message.includes('database or disk is full')) return new DeviceError('DiskFull', message, { cause: error });
  if (message.includes('DOCUMENT_READ_ONLY')) {
    return new RuleError(message, 'This version is locked, so the change was not made.', { cause: error });
  }
  if (message.includes('constraint failed')) {
    return new RuleError(message, 'This change no longer fits your records, so it was not made.', { cause: error });
  }
  return error;
}

/** A Kysely driver for one `SqlConnection`. A mutex keeps every other statement out of an open transaction. */
export class ConnectionDriver implements Driver, DatabaseConnection {
  private readonly connection: SqlConnection;
  private lastRelease: Promise<void> = Promise.resolve();
  private releaseMutex: (() => void) | undefined;
  /** True after a failed ROLLBACK. No other statement may run until one succeeds, or it would see uncommitted rows. */
  private needsRollback = false;

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  async init(): Promise<void> {
    // A large statement journal needs a temporary file, and SQLite finds no writable directory for one on Android.
    await this.execute('PRAGMA temp_store = MEMORY');
    await this.execute('PRAGMA foreign_keys = ON');
    const { rows } = await this.execute('PRAGMA foreign_keys');
    if (rows[0]?.foreign_keys !== 1) throw new Error('PRAGMA foreign_keys is still off after it was enabled');
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const previousRelease = this.lastRelease;
    let release: (() => void) | undefined;
    this.lastRelease = new Promise((resolve) => (release = resolve));
    await previousRelease;
    this.releaseMutex = release;
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.releaseMutex?.();
  }

  async beginTransaction(): Promise<void> {
    if (this.needsRollback) await this.rollbackTransaction();
    await this.execute('BEGIN IMMEDIATE');
  }

  async commitTransaction(): Promise<void> {
    await this.execute('COMMIT');
  }

  async rollbackTransaction(): Promise<void> {
    this.needsRollback = true;
    try {
      await this.execute('ROLLBACK');
    } catch (error) {
      // SQLite rolls back by itself on a full disk. Throwing here would replace that error.
      if (!String(error).includes('no transaction is active')) throw error;
    }
    this.needsRollback = false;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.needsRollback) await this.rollbackTransaction();
    const { rows, rowsAffected } = await this.execute(sql, parameters);
    decodeRows(rows);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowsAffected) };
  }

  streamQuery(): never {
    throw new Error('SqlConnection does not support streaming queries');
  }

  async destroy(): Promise<void> {
    await this.lastRelease;
    await this.connection.close();
  }

  private async execute(sql: string, parameters: readonly unknown[] = []): Promise<SqlResult> {
    try {
      return await this.connection.execute(sql, parameters.map(encodeParameter));
    } catch (error) {
      throw translateSqlError(error);
    }
  }
}
