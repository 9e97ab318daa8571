/** Emptied each time the journal opens. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Holds what a restore replaced in a journal that could not be opened. */
export const RECOVERY_DIRECTORY = 'recovered';

export interface FileWriter {
	readonly appendBytes: (bytes: Uint8Array) => Promise<void>;
	readonly close: () => Promise<void>;
}

/**
 * The app's private storage. Paths are relative and use `/`. Writing and moving create parent
 * directories and replace an existing file. Deleting succeeds when the target does not exist.
 */
export interface FileStore {
	readonly readFile: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
	readonly writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
	/** Creates an empty file, for content that is too large to hold in memory. */
	readonly openWriter: (path: string) => Promise<FileWriter>;
	readonly moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
	readonly deleteFile: (path: string) => Promise<void>;
	/** Returns the MD5 digest in lowercase hexadecimal, the only one that phones compute from a file. */
	readonly calculateChecksum: (path: string) => Promise<string>;
	/** Returns entry names, or an empty array when `directory` does not exist. */
	readonly listDirectory: (directory: string) => Promise<string[]>;
	readonly deleteDirectory: (directory: string) => Promise<void>;
	/** Returns an absolute URI that an image view can load. It must not be persisted. */
	readonly resolveUri: (path: string) => Promise<string>;
}
