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
  /** Releases every poll, including any that starts later. */
  close(): void;
};

/** Tracks the `GET /sync/changes` requests that are waiting in this process. */
export function createLongPollRegistry(): LongPollRegistry {
  const pollsByAccountId = new Map<string, Set<LongPoll>>();
  let isClosed = false;

  function startPoll(accountId: string, afterSeq: number): LongPoll {
    const accountPolls = pollsByAccountId.get(accountId) ?? new Set();
    let resolveResult: (hasChanged: boolean) => void;
    const result = new Promise<boolean>((resolve) => {
      resolveResult = resolve;
    });
    const poll = { afterSeq, result, finish };
    const timer = setTimeout(() => finish(false), isClosed ? 0 : SYNC_LIMITS.longPollTimeoutMs);

    function finish(hasChanged: boolean): void {
      const wasWaiting = accountPolls.delete(poll);
      if (!wasWaiting) return;
      if (accountPolls.size === 0) pollsByAccountId.delete(accountId);
      clearTimeout(timer);
      resolveResult(hasChanged);
    }

    pollsByAccountId.set(accountId, accountPolls.add(poll));
    return poll;
  }

  function notifyAccount(accountId: string, headSeq: number): void {
    for (const poll of pollsByAccountId.get(accountId) ?? []) {
      if (headSeq > poll.afterSeq) poll.finish(true);
    }
  }

  function releaseAll(): void {
    for (const accountPolls of pollsByAccountId.values()) {
      for (const poll of accountPolls) poll.finish(false);
    }
  }

  function close(): void {
    isClosed = true;
    releaseAll();
  }

  return { startPoll, notifyAccount, releaseAll, close };
}
