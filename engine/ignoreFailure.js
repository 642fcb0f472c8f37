/** For work that is optional, or that a later event repeats. The result never rejects. */
export function ignoreFailure(promise) {
  return promise.catch(() => {});
}
