import { createJsonReply, createRefusal } from './replies.js';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

export function findSession({ state, clock }, { headers }) {
  return [...state.sessions].find(
    ({ token, expiresAt, userId }) =>
      headers.authorization === `Bearer ${token}` &&
      clock.now() < expiresAt &&
      state.users.has(userId),
  );
}

export function authenticateUser(context, request) {
  const session = findSession(context, request);
  if (!session) throw createRefusal(401, 'unauthorized');
  return context.state.users.get(session.userId);
}

export function buildProfile({ state }, { id, email, createdAt }) {
  return { user: { id, isAnonymous: email === null, email, createdAt }, quota: state.getQuota(id) };
}

export function issueSession(context, user, refreshToken = context.state.createId()) {
  const { state, clock } = context;
  const credentials = { userId: user.id, token: state.createId(), refreshToken };
  state.sessions.add({ ...credentials, expiresAt: clock.now() + ACCESS_TOKEN_LIFETIME_MS });
  return createJsonReply({ ...credentials, ...buildProfile(context, user) });
}

export function deleteSessions({ state }, predicate) {
  for (const session of state.sessions) {
    if (predicate(session)) state.sessions.delete(session);
  }
}
