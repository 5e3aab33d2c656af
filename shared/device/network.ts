import type { Unsubscribe } from "./lifecycle";

export interface NetworkMonitor {
  /** Tells when the connection comes or goes. It may repeat itself. */
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}
