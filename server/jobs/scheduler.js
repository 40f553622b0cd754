import { SECOND_MS } from '@rehal/domain/time';
import { Mutex } from 'async-mutex';
import { ACCOUNT_JOBS } from './accountJobs.js';
import { LIVE_LESSON_JOBS } from './liveLessonJobs.js';
import { MARKETPLACE_JOBS } from './marketplaceJobs.js';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
// A job selects its due rows from the database, so the first run after a restart catches up.
const JOBS = [...LIVE_LESSON_JOBS, ...MARKETPLACE_JOBS, ...ACCOUNT_JOBS];

async function runEachJob(context) {
  for (const runJob of JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error({ err: error, jobName: runJob.name }, 'job failed');
    }
  }
}

export function startScheduler(context) {
  const mutex = new Mutex();
  const runDueJobs = () => mutex.runExclusive(() => runEachJob(context));
  const timer = setInterval(() => {
    if (!mutex.isLocked()) runDueJobs();
  }, POLL_INTERVAL_MS);
  runDueJobs();

  async function stopScheduler() {
    clearInterval(timer);
    await mutex.waitForUnlock();
  }

  return { runDueJobs, stopScheduler };
}
