import express, {type Router} from 'express';
import * as v from 'valibot';
import {pushTargetSchema, type PushTarget} from '../../domain/push';

const IOS = 1;
const ANDROID = 2;

const requestSchema = v.object({
  notifications: v.pipe(
    v.array(
      v.object({
        platform: v.picklist([IOS, ANDROID]),
        tokens: v.pipe(v.array(v.string()), v.nonEmpty(), v.maxLength(500)),
        topic: v.optional(v.string()),
        title: v.string(),
        message: v.string(),
        data: pushTargetSchema,
      }),
    ),
    v.nonEmpty(),
    v.maxLength(100),
  ),
});
type Notification = v.InferOutput<
  typeof requestSchema
>['notifications'][number];

interface Message {
  title: string;
  body: string;
  data: PushTarget;
}

/** What Apple or Google would answer. A token's prefix chooses its fate. */
function errorFor(
  {platform, topic}: Notification,
  token: string,
): string | null {
  if (platform === IOS && !topic) {
    return 'MissingTopic';
  }
  if (token.startsWith('dead-')) {
    return platform === IOS
      ? 'Unregistered'
      : 'Requested entity was not found.';
  }
  return token.startsWith('bad-') ? 'BadDeviceToken' : null;
}

/** Speaks gorush's `POST /api/push`, and holds each message until `GET /pushes/<token>` takes it. */
export function pushGateway(bearerToken: string): Router {
  const waiting = new Map<string, Message[]>();
  const router = express.Router();

  router.post(
    '/api/push',
    express.json({limit: '1mb'}),
    (request, response) => {
      if (request.get('authorization') !== `Bearer ${bearerToken}`) {
        response.status(401).json({code: 401, message: 'Wrong bearer token'});
        return;
      }
      const parsed = v.safeParse(requestSchema, request.body);
      if (!parsed.success) {
        response
          .status(400)
          .json({code: 400, message: v.summarize(parsed.issues)});
        return;
      }

      let counts = 0;
      const logs = [];
      for (const notification of parsed.output.notifications) {
        const {tokens, title, message: body, data} = notification;
        counts += tokens.length;
        for (const token of tokens) {
          const error = errorFor(notification, token);
          if (error) {
            logs.push({type: 'failed-push', token, error});
          } else {
            waiting.set(token, [
              ...(waiting.get(token) ?? []),
              {title, body, data},
            ]);
          }
        }
      }
      response.json({success: 'ok', counts, logs});
    },
  );

  router.get('/pushes/:token', ({params: {token}}, response) => {
    response.set('cache-control', 'no-store').json(waiting.get(token) ?? []);
    waiting.delete(token);
  });

  return router;
}
