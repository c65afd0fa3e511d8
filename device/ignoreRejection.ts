/** For a request that the system is free to refuse and that the app works without. */
export function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => undefined);
}
