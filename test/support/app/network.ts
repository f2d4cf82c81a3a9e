import {backend} from '../backend';

const realFetch = globalThis.fetch;
const passOn = (_url: string, send: () => Promise<Response>) => send();
let handle = passOn;

globalThis.fetch = (url, options) => {
  const send = () => realFetch(url, options);
  // The till, the inbox and the push gateway are not on the phone's network.
  return String(url).startsWith(backend.standIns)
    ? send()
    : handle(String(url), send);
};

/** What happens to requests between the phone and Firebase. */
export const network = {
  reset() {
    handle = passOn;
  },

  /** Connections are accepted and never answered. */
  hang() {
    handle = () => new Promise(() => {});
  },

  /** Requests fail at once, though the phone may believe that it has a network. */
  drop() {
    handle = () => Promise.reject(new TypeError('Network request failed'));
  },

  /** The call does its work on the server, and then the network drops. */
  loseReplyTo(call: string) {
    handle = async (url, send) => {
      const response = await send();
      if (url.includes(`/${call}`)) {
        network.drop();
        throw new TypeError('Network request failed');
      }
      return response;
    };
  },

  /** Resolves once the server has answered the next such call, with a way to deliver that answer. */
  holdReplyTo(call: string) {
    return new Promise<() => void>(onHeld => {
      handle = async (url, send) => {
        if (!url.includes(`/${call}`)) {
          return send();
        }
        network.reset();
        const response = await send();
        return new Promise(deliver => onHeld(() => deliver(response)));
      };
    });
  },
};
