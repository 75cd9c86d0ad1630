// Faults for a phone's `interceptRequest` and `interceptStorage`.

export async function failBeforeCall() {
  throw new Error('The call failed before it took effect.');
}

export async function failAfterCall(call, run) {
  await run();
  throw new Error('The call failed after it took effect.');
}

export const respondWithError = (status, code) => async () => ({
  status,
  headers: {'yolkasa-api': '1'},
  body: {code},
});

export const respondWithPortalPage = status => async () => ({
  status,
  headers: {'content-type': 'text/html'},
  body: '<html>Sign in to use this Wi-Fi</html>',
});

/** Applies `fault` to the first `callCount` calls for which `isTarget` is true. */
export function limitFault(fault, callCount, isTarget = () => true) {
  let remainingCount = callCount;
  return (call, run) => {
    if (remainingCount === 0 || !isTarget(call)) {
      return run();
    }
    remainingCount -= 1;
    return fault(call, run);
  };
}
