let isConnected = true;
const listeners = new Set<(state: { isConnected: boolean }) => void>();

export function getIsConnected() {
  return isConnected;
}

export function setIsConnected(value: boolean) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

/** Replaces NetInfo. Like the library, it calls a new listener with the current state. */
export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
