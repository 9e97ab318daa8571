export type SqlValue = string | number | null;

export interface SqlConnection {
	/** Runs one statement and returns each row as an array of column values. */
	readonly queryRows: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
	/** Runs any number of statements without parameters. */
	readonly executeScript: (script: string) => Promise<void>;
	readonly close: () => Promise<void>;
}

export interface SqlDriver {
	/** Opens the journal's database, creating an empty one when none exists. */
	readonly openDatabase: () => Promise<SqlConnection>;
	/** Requires that the connection is closed. Succeeds when no database exists. */
	readonly deleteDatabase: () => Promise<void>;
}
