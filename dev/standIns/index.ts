import {once} from 'node:events';
import {createServer} from 'node:http';
import type {Server, Socket} from 'node:net';
import express, {type ErrorRequestHandler} from 'express';
import {isValiError} from 'valibot';
import type {Addresses} from '../backend/addresses';
import {LOOPBACK} from '../ports';
import {sampleImages} from '../sampleData/images';
import {FaultSwitch} from './faults';
import {inboxRouter, type Mail} from './mail/inbox';
import {mailServer} from './mail/smtp';
import {Declined} from './points/account';
import {pointServiceRouter} from './points/api';
import {Ledger} from './points/ledger';
import {pushGateway} from './pushGateway';
import {STAND_IN_SECRET} from './secrets';
import {tillRouter} from './till/router';

interface Running {
  stop(): Promise<void>;
}

const answerRefusals: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof Declined) {
    response.status(409).json({reason: error.reason, message: error.message});
  } else if (isValiError(error)) {
    response.status(400).json({reason: 'invalidInput', message: error.message});
  } else {
    next(error);
  }
};

async function listen(server: Server, port: number): Promise<Running> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

/** Stands in for the outside systems, which keep their data in memory only. */
export async function startStandIns(
  addresses: Addresses,
  onMail?: (mail: Mail) => void,
): Promise<Running> {
  const faults = new FaultSwitch();
  const ledger = new Ledger();
  const mails: Mail[] = [];

  const app = express();
  app.use((_request, response, next) => {
    // The browser preview reads from another port.
    response.set('access-control-allow-origin', '*');
    next();
  });
  app.use(sampleImages);
  app.use('/api/push', faults.before('pushGateway'));
  app.use(pushGateway(STAND_IN_SECRET));
  app.use(express.json());
  app.use(faults.router);
  app.use(inboxRouter(mails));
  app.use(
    '/point-service',
    faults.before('pointService'),
    pointServiceRouter(ledger),
  );
  app.use('/till', tillRouter(ledger, addresses));
  app.use(answerRefusals);

  const smtp = mailServer(faults, mail => {
    mails.push(mail);
    onMail?.(mail);
  });

  const servers = await Promise.all([
    listen(createServer(app), addresses.ports.standIns),
    listen(smtp, addresses.ports.smtp),
  ]);
  return {
    async stop() {
      await Promise.all(servers.map(server => server.stop()));
    },
  };
}
