// Only one browser tab uses storage at a time. The tab that claimed it last is the live one.
import { enqueue } from './values';

/** Each tab reads localStorage from a cache, which hears of another tab's writes a moment late. */
const CACHE_DELAY_MS = 500;

/** A handover that takes longer than this is worth telling the user about. */
const SLOW_HANDOVER_MS = 2000;

let resumeStorage = () => {};

/** Resolves once the queued reads and writes are done. Later ones wait until this tab is live again. */
const pauseStorage = () =>
  new Promise((paused) => {
    enqueue(() => {
      paused();
      return new Promise((resume) => (resumeStorage = resume));
    });
  });

/**
 * Asks the live tab to hand over. Calls `onGranted` when it has, and before that `onWaiting` if it
 * is slow. When another tab claims storage in turn, the handover waits for `onLost` to resolve.
 */
export function claimStorage({ onWaiting, onGranted, onLost }) {
  const waiting = setTimeout(onWaiting, SLOW_HANDOVER_MS);
  const tabs = new BroadcastChannel('fcc-tabs');
  const nextClaim = new Promise((resolve) => (tabs.onmessage = resolve));
  tabs.postMessage('claim');

  async function stayLive() {
    clearTimeout(waiting);
    resumeStorage();
    onGranted();
    await nextClaim;
    tabs.close();
    await onLost();
    await pauseStorage();
    await new Promise((resolve) => setTimeout(resolve, CACHE_DELAY_MS));
  }
  // Browsers have locks only on HTTPS and localhost.
  return navigator.locks?.request('fcc-live-tab', stayLive) ?? stayLive();
}
