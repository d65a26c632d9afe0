import { SYNC_LIMITS } from '@fernday/core';

type LongPoll = {
  afterSeq: number;
  /** Resolves to true on a change, and to false on a timeout or a release. */
  result: Promise<boolean>;
  finish(hasChanged: boolean): void;
};

type LongPollRegistry = {
  startPoll(accountId: string, afterSeq: number): LongPoll;
  notifyAccount(accountId: string, headSeq: number): void;
  /** Ends every poll as unchanged. Each client then polls again, which rechecks its cursor. */
  releaseAll(): void;
};

/** Tracks the `GET /sync/changes` requests that are waiting in this process. */
export function createLongPollRegistry(): LongPollRegistry {
  const pollsByAccountId = new Map<string, Set<LongPoll>>();

  return {
    startPoll(accountId, afterSeq) {
      const accountPolls = pollsByAccountId.get(accountId) ?? new Set();
      let resolveResult: (hasChanged: boolean) => void;
      const result = new Promise<boolean>((resolve) => {
        resolveResult = resolve;
      });
      const timer = setTimeout(() => poll.finish(false), SYNC_LIMITS.longPollTimeoutMs);

      const poll: LongPoll = {
        afterSeq,
        result,
        finish(hasChanged) {
          const wasWaiting = accountPolls.delete(poll);
          if (!wasWaiting) return;
          if (accountPolls.size === 0) pollsByAccountId.delete(accountId);
          clearTimeout(timer);
          resolveResult(hasChanged);
        },
      };
      pollsByAccountId.set(accountId, accountPolls.add(poll));
      return poll;
    },

    notifyAccount(accountId, headSeq) {
      for (const poll of pollsByAccountId.get(accountId) ?? []) {
        if (headSeq > poll.afterSeq) poll.finish(true);
      }
    },

    releaseAll() {
      for (const accountPolls of pollsByAccountId.values()) {
        for (const poll of accountPolls) poll.finish(false);
      }
    },
  };
}
