/** Reports whether a GET of `url` gets a 2xx response. */
export function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
