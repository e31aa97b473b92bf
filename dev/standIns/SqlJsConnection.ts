import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqlConnection, SqlResult, SqlValue } from '@/platform/storage';

/** Matches quoted text and comments as whole tokens, so that a `?` inside them is not a placeholder. */
const TOKEN_PATTERN = /'[^']*'|"[^"]*"|--.*|\/\*[^]*?\*\/|\?/g;
const CONNECTION_PRAGMA_PATTERN = /^\s*pragma\s+(foreign_keys|max_page_count|temp_store)\s*=/i;
const READ_ONLY_PATTERN = /^\s*(select\b|pragma\s+foreign_keys\s*$)/i;

/** The native library accepts each of these mistakes without an error and gives a wrong result. */
function assertValidCall(statement: Statement, sql: string, parameters: SqlValue[]): void {
  if (sql.slice(statement.getSQL().length).trim() !== '') throw new Error(`More than one statement in sql=${sql}`);

  const placeholderCount = sql.match(TOKEN_PATTERN)?.filter((token) => token === '?').length ?? 0;
  if (placeholderCount !== parameters.length) {
    throw new Error(`Expected ${placeholderCount} parameters but received ${parameters.length} for sql=${sql}`);
  }
  for (const [index, value] of parameters.entries()) {
    if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
      throw new Error(`Unsupported type=${typeof value} in parameters[${index}] for sql=${sql}`);
    }
  }
}

/** SQLite in memory. The owner persists the result of `exportChanges`. */
export class SqlJsConnection implements SqlConnection {
  private readonly database: Database;
  private readonly connectionPragmas: string[] = [];
  private readonly onClose: ((bytes: Uint8Array<ArrayBuffer>) => void) | undefined;
  private hasChanges = false;
  private isClosed = false;

  /** `onClose` receives the committed database when it has changes that were not exported. */
  constructor(sqlJs: SqlJsStatic, bytes?: Uint8Array, onClose?: (bytes: Uint8Array<ArrayBuffer>) => void) {
    // sql.js writes into the array that it receives.
    this.database = new sqlJs.Database(bytes && new Uint8Array(bytes));
    this.onClose = onClose;
  }

  async execute(sql: string, parameters: SqlValue[]): Promise<SqlResult> {
    if (this.isClosed) throw new Error(`The connection is closed; sql=${sql}`);
    const statement = this.database.prepare(sql);
    const rows: SqlResult['rows'] = [];
    try {
      assertValidCall(statement, sql, parameters);
      statement.bind(parameters);
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }

    if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
      if (!this.isInTransaction()) this.connectionPragmas.push(sql);
    } else if (!READ_ONLY_PATTERN.test(sql)) {
      this.hasChanges = true;
    }
    return { rows, rowsAffected: this.database.getRowsModified() };
  }

  /** Rolls back an open transaction. */
  async close(): Promise<void> {
    if (this.isClosed) return;
    if (this.isInTransaction()) this.database.run('ROLLBACK');
    const bytes = this.onClose && this.exportChanges();
    this.isClosed = true;
    this.database.close();
    if (bytes) this.onClose?.(bytes);
  }

  /** sql.js does not expose `sqlite3_get_autocommit`, and BEGIN fails only inside a transaction. */
  isInTransaction(): boolean {
    if (this.isClosed) return false;
    try {
      this.database.run('BEGIN; COMMIT');
      return false;
    } catch {
      return true;
    }
  }

  /** Returns the database file, or null when it is unchanged since the last export or a transaction is open. */
  exportChanges(): Uint8Array<ArrayBuffer> | null {
    if (!this.hasChanges || this.isInTransaction()) return null;
    const bytes = new Uint8Array(this.database.export());
    // export() reopens the database, which resets every connection setting.
    for (const pragma of this.connectionPragmas) this.database.run(pragma);
    this.hasChanges = false;
    return bytes;
  }
}
