import type pg from 'pg';

const HEARTBEAT_TIMEOUT = '1 minute';
/** Bounds the repeats of a job that itself crashes the process. */
const MAX_INTERRUPTED_ATTEMPT_COUNT = 10;

export async function renewJobHeartbeats(pool: pg.Pool, jobIds: string[]): Promise<void> {
  await pool.query(
    `with expired as (
       delete from job_heartbeats where renewed_at < now() - $2::interval and job_id != all($1::bigint[])
     )
     insert into job_heartbeats select unnest($1::bigint[]), now()
     on conflict (job_id) do update set renewed_at = excluded.renewed_at`,
    [jobIds, HEARTBEAT_TIMEOUT],
  );
}

/**
 * Requeues the locked jobs that have no heartbeat, and returns their number. graphile-worker alone would
 * unlock them after four hours, and would never repeat one that was interrupted in its last attempt.
 */
export async function requeueInterruptedJobs(pool: pg.Pool): Promise<number> {
  const { rows: jobs } = await pool.query<{ id: number; workerId: string; maxAttempts: number }>(
    `select id, locked_by as "workerId", greatest(max_attempts, least(attempts + 1, $2)) as "maxAttempts"
     from graphile_worker.jobs
     where locked_by in (
       select locked_by from graphile_worker.jobs left join job_heartbeats on job_id = id
       where locked_at is not null and greatest(locked_at, renewed_at) < now() - $1::interval
     )`,
    [HEARTBEAT_TIMEOUT, MAX_INTERRUPTED_ATTEMPT_COUNT],
  );
  for (const { id, workerId, maxAttempts } of jobs) {
    // reschedule_jobs skips a locked job, so the unlock is in the FROM clause, which runs first.
    await pool.query(
      `select graphile_worker.reschedule_jobs(array[$1::bigint], max_attempts => $3)
       from graphile_worker.force_unlock_workers(array[$2])`,
      [id, workerId, maxAttempts],
    );
  }
  return jobs.length;
}
