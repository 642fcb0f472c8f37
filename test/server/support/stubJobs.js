import { createTestUser } from './testUser.js';

/** Starts a new guest's job on a `server` that has the stub media pipeline. */
export async function startStubJob(server, options) {
  const user = await createTestUser(server);
  const job = await user.createJob(options);
  return { user, job, production: await server.context.media.waitForProduction(job.link) };
}

export async function createReadyJob(server, fileBytes) {
  const { user, job, production } = await startStubJob(server);
  const bytes = await production.finish(fileBytes);
  return { user, job: { ...job, ...(await user.waitForJobEnd(job)) }, bytes };
}

export async function createFailedJob(server, error) {
  const { user, job, production } = await startStubJob(server);
  production.fail(error);
  return { user, job: { ...job, ...(await user.waitForJobEnd(job)) } };
}
