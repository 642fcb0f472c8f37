import { EMAIL_CODE_LENGTH, emailSchema, passwordSchema } from '@stowreel/contract';
import { createEmptyReply, createJsonReply, createRefusal, parseBody } from './replies.js';
import {
  authenticateUser,
  buildProfile,
  deleteSessions,
  findSession,
  issueSession,
} from './sessions.js';

function validatePassword(password) {
  if (!passwordSchema.safeParse(password).success) throw createRefusal(400, 'weak_password');
}

export function createAccountRoutes(context) {
  const { state, clock } = context;

  function issueGuestSession(usageCount) {
    const createdAt = new Date(clock.now()).toISOString();
    const user = { id: state.createId(), email: null, createdAt, history: new Map(), revision: 0 };
    state.users.set(user.id, user);
    state.setUsageCount(user.id, usageCount);
    return issueSession(context, user);
  }

  function findAccount(emailText) {
    const email = parseBody(emailSchema, emailText);
    return [...state.users.values()].find((user) => user.email === email);
  }

  function mergeGuestInto(account, request) {
    const guest = state.users.get(findSession(context, request)?.userId);
    if (guest?.email !== null) return;
    for (const record of [...state.jobs.values(), ...state.descriptions.values()]) {
      if (record.userId === guest.id) record.userId = account.id;
    }
    const usageCount = Math.max(state.getUsageCount(guest.id), state.getUsageCount(account.id));
    state.setUsageCount(account.id, usageCount);
    state.users.delete(guest.id);
  }

  return {
    'GET /config': () => createJsonReply({ providers: [], mailAvailable: true }),

    'GET /me': (request) =>
      createJsonReply(buildProfile(context, authenticateUser(context, request))),

    'POST /auth/anonymous': () => issueGuestSession(0),

    'POST /auth/refresh': ({ body }) => {
      const session = [...state.sessions].find((each) => each.refreshToken === body.refreshToken);
      const user = state.users.get(session?.userId);
      if (!user) throw createRefusal(401, 'unauthorized');
      return issueSession(context, user, session.refreshToken);
    },

    'POST /auth/upgrade': (request) => {
      const user = authenticateUser(context, request);
      const { email, password } = request.body;
      validatePassword(password);
      if (findAccount(email)) throw createRefusal(409, 'email_taken');
      Object.assign(user, { email: emailSchema.parse(email), password });
      return issueSession(context, user);
    },

    'POST /auth/login': (request) => {
      const account = findAccount(request.body.email);
      if (!account || account.password !== request.body.password) {
        throw createRefusal(403, 'invalid_credentials');
      }
      mergeGuestInto(account, request);
      return issueSession(context, account);
    },

    'POST /auth/code': ({ body }) => {
      const account = findAccount(body.email);
      if (account) state.resetCodes.set(account.email, state.createId().slice(-EMAIL_CODE_LENGTH));
      return createEmptyReply(202);
    },

    'POST /auth/reset': (request) => {
      const { email, code, password } = request.body;
      validatePassword(password);
      const account = findAccount(email);
      if (!account || state.resetCodes.get(account.email) !== code) {
        throw createRefusal(403, 'invalid_code');
      }
      state.resetCodes.delete(account.email);
      account.password = password;
      deleteSessions(context, ({ userId }) => userId === account.id);
      mergeGuestInto(account, request);
      return issueSession(context, account);
    },

    'POST /auth/logout': (request) => {
      const user = authenticateUser(context, request);
      const { refreshToken } = findSession(context, request);
      deleteSessions(context, (session) => session.refreshToken === refreshToken);
      return issueGuestSession(state.getUsageCount(user.id));
    },

    'DELETE /account': (request) => {
      const user = authenticateUser(context, request);
      state.users.delete(user.id);
      for (const job of state.jobs.values()) {
        if (job.userId === user.id) job.isDeleted = true;
      }
      return issueGuestSession(state.getUsageCount(user.id));
    },
  };
}
