import type { Services } from '../../src/services/Services';

export const NETWORK_FAULTS = ['none', 'dropRequest', 'dropResponse', 'repeat', 'delay'] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** A `fetch` that applies the next of `faults` to each request. */
export function createFaultyNetwork() {
  const faults: NetworkFault[] = [];
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const inFlightActions: (() => Promise<unknown>)[] = [];

  const fetchWithFaults: Services['fetch'] = async (url, init) => {
    const fault = faults.shift() ?? 'none';
    const sendCopy = async () => (await fetch(url, init)).text();
    if (fault === 'delay' || fault === 'repeat') delayedRequests.push(sendCopy);
    if (fault === 'dropResponse' || fault === 'repeat') await sendCopy();
    if (fault !== 'none' && fault !== 'repeat') throw new TypeError('Network request failed');

    const response = await fetch(url, init);
    await inFlightActions.shift()?.();
    return response;
  };

  return {
    fetch: fetchWithFaults,
    faults,
    /** Each runs after the server has answered a request and before the phone reads the answer. */
    inFlightActions,
    /** Delivers the delayed and repeated requests, newest first. */
    async deliverDelayedRequests() {
      for (const sendCopy of delayedRequests.splice(0).reverse()) await sendCopy();
    },
  };
}
