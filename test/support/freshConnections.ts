// Jest can block for seconds while it loads modules, and then misses that a
// server has closed an idle connection. So no connection is kept for reuse.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, {...options, headers});
};
