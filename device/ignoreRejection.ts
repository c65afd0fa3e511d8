/** For an optional request that the system may reject. */
export function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => undefined);
}
