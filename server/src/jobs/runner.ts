import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

/** Work that every server repeats. What must happen once only is claimed in the database by the job itself. */
export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  everyMs: number;
  run(): Promise<unknown>;
}

async function repeat(job: Job, log: FastifyBaseLogger, signal: AbortSignal): Promise<void> {
  // An outage is logged when it starts and ends, not on every try.
  let lastFailure: string | null = null;
  while (!signal.aborted) {
    try {
      await job.run();
      if (lastFailure !== null) log.info({ job: job.name }, 'A job works again');
      lastFailure = null;
    } catch (error) {
      if (String(error) !== lastFailure) log.error({ job: job.name, err: error }, 'A job failed, and will be retried');
      lastFailure = String(error);
    }
    await setTimeout(job.everyMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job now and then at its interval. The result stops them, and waits for runs that are under way. */
export function startJobs(jobs: readonly Job[], log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const running = jobs.map((job) => repeat(job, log, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
