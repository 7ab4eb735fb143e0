import type { CodeStore, StoredCode } from "@studshelf/api/stores/codes";
import type { ProviderAttemptStore, ProviderExtras } from "@studshelf/api/stores/provider-attempts";
import type { SessionStore } from "@studshelf/api/stores/sessions";
import type { Account, Memory } from "./memory";

const isAhead = (expiresAt: string): boolean => expiresAt > new Date().toISOString();

export function memorySessions(memory: Memory): SessionStore {
  const holder = (tokenHash: string): Account | undefined =>
    memory.findAccount(({ sessions }) => sessions.has(tokenHash));
  return {
    async add({ userId, tokenHash, expiresAt }) {
      memory.account(userId).sessions.set(tokenHash, expiresAt);
    },
    async find(tokenHash) {
      const account = holder(tokenHash);
      return account && { user: account.user, expiresAt: account.sessions.get(tokenHash) ?? "" };
    },
    async extend(tokenHash, expiresAt) {
      holder(tokenHash)?.sessions.set(tokenHash, expiresAt);
    },
    async remove(tokenHash) {
      holder(tokenHash)?.sessions.delete(tokenHash);
    },
  };
}

export function memoryCodes(): CodeStore {
  const codes = new Map<string, StoredCode>();
  return {
    async put(code) {
      codes.set(code.email, code);
    },
    async spendTry(email) {
      const code = codes.get(email);
      return code && isAhead(code.expiresAt) && code.triesLeft-- > 0 ? code.codeHash : undefined;
    },
    useUp: async (email, codeHash) =>
      codes.get(email)?.codeHash === codeHash && codes.delete(email),
  };
}

interface Attempt {
  nonce: string;
  state: string | null;
  expiresAt: string;
  extras: ProviderExtras | undefined;
}

export function memoryProviderAttempts(): ProviderAttemptStore {
  const attempts = new Map<string, Attempt>();
  const findOpen = (matches: (attempt: Attempt) => boolean): Attempt | undefined =>
    [...attempts.values()].find(
      (attempt) => matches(attempt) && attempt.extras && isAhead(attempt.expiresAt),
    );
  return {
    async begin(attempt) {
      if (attempts.has(attempt.nonce)) return;
      attempts.set(attempt.nonce, { ...attempt, extras: { name: null, refreshToken: null } });
    },
    async claim(state) {
      const attempt = findOpen((open) => open.state === state);
      if (attempt) attempt.state = null;
      return attempt?.nonce;
    },
    async keep(nonce, extras) {
      Object.assign(attempts.get(nonce) ?? {}, { extras });
    },
    async finish(nonce) {
      const attempt = findOpen((open) => open.nonce === nonce);
      if (attempt) attempts.set(nonce, { ...attempt, extras: undefined });
      return attempt?.extras;
    },
  };
}
