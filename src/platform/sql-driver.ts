export type SqlValue = string | number | null;

export interface SqlConnection {
	/** Runs one statement and returns each row as an array of column values. */
	readonly queryRows: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
	/** Runs any number of statements without parameters. */
	readonly executeScript: (script: string) => Promise<void>;
	readonly close: () => Promise<void>;
}

/** Paths are `FileStore` paths. */
export interface SqlDriver {
	/** Opens the journal's database, creating an empty one when none exists. */
	readonly openDatabase: () => Promise<SqlConnection>;
	/** Requires that the connection is closed. Succeeds when no database exists. */
	readonly deleteDatabase: () => Promise<void>;
	/** Writes a consistent copy to the new file `path`. Requires that no transaction is open. */
	readonly writeSnapshot: (connection: SqlConnection, path: string) => Promise<void>;
	/** The file contains the connection's changes once it is closed. */
	readonly openSnapshot: (path: string) => Promise<SqlConnection>;
	/** Atomically replaces the journal's database. Requires that both files are closed. */
	readonly replaceDatabase: (snapshotPath: string) => Promise<void>;
	/** Copies the closed, possibly damaged database. Succeeds when no database exists. */
	readonly copyDatabaseFile: (destinationPath: string) => Promise<void>;
}
