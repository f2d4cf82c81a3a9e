import {createServer, type Server} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {FaultSwitch} from '../faults';
import {codeIn} from './code';
import type {Mail} from './inbox';

/** An SMTP server that hands every mail to `receive`, and sends nothing on. */
export function mailServer(
  faults: FaultSwitch,
  receive: (mail: Mail) => void,
): Server {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          receive({to: address, text, code: codeIn(text)});
        }
        if (faults.current.mail !== 'replyLost') {
          done();
        }
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});

  return createServer(socket => {
    socket.on('error', () => {});
    switch (faults.current.mail) {
      case 'down':
        socket.destroy();
        return;
      case 'hanging':
        return;
      case 'nonsense':
        socket.end('The weather is fine.\r\n');
        return;
      default:
        smtp.server.emit('connection', socket);
    }
  });
}
