const STORAGE_NAME = 'clockOffset';
const PERSIST_THRESHOLD_MS = 1000;

/** Estimates the server's time, so that a device with a wrong clock neither always wins nor loses. */
export function createServerClock({ clock, userStorage, storedValues }) {
  let storedOffsetMs = storedValues.get(STORAGE_NAME) ?? 0;
  let offsetMs = storedOffsetMs;

  return {
    getTime: () => clock.getTime() + offsetMs,

    setTime(serverTime) {
      offsetMs = serverTime - clock.getTime();
    },

    /** Stores the offset for edits made offline after a restart. Network jitter is not stored. */
    async persistOffset() {
      if (Math.abs(offsetMs - storedOffsetMs) < PERSIST_THRESHOLD_MS) return;
      await userStorage.writeValue(STORAGE_NAME, offsetMs);
      storedOffsetMs = offsetMs;
    },
  };
}
