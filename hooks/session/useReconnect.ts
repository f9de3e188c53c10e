import { getSyncEngine } from '@/services/session/sessionStore';

/** Returns a function that retries the server connection without waiting for its backoff. */
export function useReconnect(): () => void {
  return () => getSyncEngine().connectionMonitor.reportConnectivity(true);
}
