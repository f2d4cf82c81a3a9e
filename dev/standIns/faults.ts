import {Router, type RequestHandler} from 'express';
import * as v from 'valibot';

const faultSchema = v.picklist(['down', 'hanging', 'nonsense', 'replyLost']);
const faultsSchema = v.strictObject({
  mail: v.optional(faultSchema),
  pointService: v.optional(faultSchema),
  pushGateway: v.optional(faultSchema),
});

export type Fault = v.InferOutput<typeof faultSchema>;
/** The outside systems that misbehave just now, and how. */
export type Faults = v.InferOutput<typeof faultsSchema>;

export class FaultSwitch {
  current: Faults = {};

  /** `POST /faults` sets them all, so `{}` mends everything. */
  readonly router = Router().post('/faults', (request, response) => {
    this.current = v.parse(faultsSchema, request.body);
    response.json(this.current);
  });

  /** Goes in front of an HTTP stand-in, and acts out its fault. */
  before(system: keyof Faults): RequestHandler {
    return (request, response, next) => {
      switch (this.current[system]) {
        case 'down':
          request.socket.destroy();
          return;
        case 'hanging':
          return;
        case 'nonsense':
          response.json({weather: 'fine'});
          return;
        case 'replyLost':
          response.json = () => response.destroy();
          next();
          return;
        default:
          next();
      }
    };
  }
}
