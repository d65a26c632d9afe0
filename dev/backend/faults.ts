import { mapValues } from 'es-toolkit';

import type { Backend } from '@/lib/api/backend';
import { BackendError, createUnreachableError } from '@/lib/api/backend-error';

export type MethodName = Exclude<keyof Backend, 'serverUrl' | 'prepareOps'>;

/** Intercepts one call. `sendCall` delivers it to the backend and resolves with the response. */
export type Fault = (sendCall: () => Promise<unknown>, method: MethodName) => Promise<unknown>;

export type FaultControls = {
  /** Applies `fault` to every later call, until it is replaced or set to null. */
  setFault(fault: Fault | null): void;
  /** Applies each of `faults` to one of the next calls, in order. Null lets a call through. */
  queueFaults(...faults: (Fault | null)[]): void;
};

export const dropRequest: Fault = () => Promise.reject(createUnreachableError());

/** The backend handles the call, and the caller never hears of it. */
export const dropResponse: Fault = async (sendCall) => {
  await sendCall();
  throw createUnreachableError();
};

export function refuseRequest(status: number, retryAfterMs?: number): Fault {
  const details = { code: 'refused', status, retryAfterMs };
  return () => Promise.reject(new BackendError('The server refused the request.', details));
}

/** Holds the response back until `wait` resolves. */
export function delayResponse(wait: () => Promise<unknown>): Fault {
  return async (sendCall) => {
    const response = await sendCall();
    await wait();
    return response;
  };
}

/** Returns a connection to `backend` that can delay, drop or refuse calls. */
export function addFaultInjection(backend: Backend): Backend & FaultControls {
  const queuedFaults: (Fault | null)[] = [];
  let persistentFault: Fault | null = null;

  const connection = mapValues(backend, (member, name) => {
    if (typeof member !== 'function' || name === 'prepareOps') return member;
    return (...args: unknown[]) => {
      const fault = queuedFaults.length > 0 ? queuedFaults.shift() : persistentFault;
      const sendCall = (): Promise<unknown> => Reflect.apply(member, backend, args);
      return fault ? fault(sendCall, name as MethodName) : sendCall();
    };
  });

  return {
    ...(connection as Backend),
    setFault(fault) {
      persistentFault = fault;
    },
    queueFaults(...faults) {
      queuedFaults.push(...faults);
    },
  };
}
