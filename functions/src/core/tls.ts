const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

export function isLoopback(url: URL): boolean {
  return LOOPBACK_HOSTS.includes(url.hostname);
}

/** The address of `path` at an outside system. Throws unless it is https, or on loopback. */
export function secureUrl(base: string, path: string): URL {
  const url = new URL(base.replace(/\/$/, '') + path);
  if (url.protocol !== 'https:' && !isLoopback(url)) {
    throw Object.assign(new Error(`${url.origin} must use https`), {
      code: 'TLS_REQUIRED',
    });
  }
  return url;
}
