/** Collects the SQL files from drizzle-kit into one JSON module, because Metro cannot import SQL. */
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';

const migrations = readdirSync('drizzle')
	.filter((fileName) => fileName.endsWith('.sql'))
	.sort()
	.map((fileName) => readFileSync(`drizzle/${fileName}`, 'utf8'));

writeFileSync('drizzle/migrations.json', `${JSON.stringify(migrations, null, '\t')}\n`);
