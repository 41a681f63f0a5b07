const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and resolves with its first truthy result. */
export const waitUntil = async (getValue, timeoutMs = 30_000) => {
  const deadline = Date.now() + timeoutMs;
  const timeoutError = new Error(
    `condition was not met in ${timeoutMs} ms: ${getValue}`,
  );
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw timeoutError;
};
