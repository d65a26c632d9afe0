// Run once after restoring the database from a dump, before the API starts.
import { invalidateClientState } from './accounts/service';
import { parseConfig } from './config';
import { createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exit-with-error';

async function finishRestore(): Promise<void> {
  const database = createDatabase(parseConfig(process.env).DATABASE_URL);
  await migrateDatabase(database);
  await invalidateClientState(database);
  await database.$client.end();
  console.log('All sessions are revoked. Each device uploads its records when it next signs in.');
}

finishRestore().catch(exitWithError);
