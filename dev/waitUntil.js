const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and resolves with its first truthy result. */
export const waitUntil = async (getValue, timeoutMs = 60_000) => {
  const deadline = Date.now() + timeoutMs;
  // Created before the first `await`, so that its stack names the caller.
  const timeoutError = new Error(
    `condition was not met in ${timeoutMs} ms: ${getValue}`,
  );
  let value = await getValue();
  while (!value) {
    if (Date.now() > deadline) {
      throw timeoutError;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    value = await getValue();
  }
  return value;
};
