/**
 * Returns `transact(work)`, for a database with one writer. Work that arrives in the same turn of the event loop runs in
 * one transaction, in order, and so waits for the disk once. No caller hears back before the commit.
 * If any work throws, all is rolled back and each runs again alone, so work must have no effect outside the database.
 */
export function shareCommits(db) {
  const waiting = [];

  async function commit(jobs) {
    const results = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const { work } of jobs) results.push(await work(trx));
      });
      jobs.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (jobs.length === 1) jobs[0].reject(error);
      else for (const job of jobs) await commit([job]);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(() => commit(waiting.splice(0)));
    });
}
