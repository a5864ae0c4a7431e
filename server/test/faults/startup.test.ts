import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/test-database';
import { createTestDeployment } from './fault-fixture';

test('a database in another encoding stops the start with one line', async () => {
  const deployment = await createTestDeployment();
  const database = await createTestDatabase(`encoding 'SQL_ASCII' locale 'C' locale_provider libc`);
  onTestFinished(database.drop);

  await expect(deployment.startInstance({ DATABASE_URL: database.url })).rejects.toThrow(
    /^DATABASE_URL is invalid: expected a database with the encoding UTF8$/,
  );
});

test('storage:verify reports a database without tables in one line', async () => {
  const deployment = await createTestDeployment();

  await expect(deployment.verifyStorage()).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Cannot use PostgreSQL at DATABASE_URL: .*stored_files.*\n$/),
  });
});
