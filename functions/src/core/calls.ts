import type {Transaction} from 'firebase-admin/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type Request,
} from 'firebase-functions/https';
import * as v from 'valibot';
import {
  callInputs,
  REGION,
  type CallName,
  type CallReplies,
} from '../../../domain/calls';
import type {Instant} from '../../../domain/time';
import {
  asMember,
  asStaff,
  asUser,
  asVisitor,
  memberIn,
  signedInUid,
  type Member,
  type Staff,
} from './askers';
import {db} from './firestore';
import {asRefusal, refuse} from './refuse';

export interface CallFacts {
  now: Instant;
  /** The network address that the call came from, for rate limits. */
  caller: string;
}

export type Callable<Reply> = CallableFunction<unknown, Promise<Reply>>;
type Identify<Asker> = (request: CallableRequest) => Promise<Asker>;
type Handler<Schema extends v.GenericSchema, Asker, Reply> = (
  input: v.InferOutput<Schema>,
  call: Asker & CallFacts,
) => Promise<Reply>;
type DefineShopperCall<Asker> = <Name extends CallName>(
  name: Name,
  handle: Handler<(typeof callInputs)[Name], Asker, CallReplies[Name]>,
  options?: CallableOptions,
) => Callable<CallReplies[Name]>;

/** JSON can carry half of an emoji, which Firestore cannot store. */
function holdsBrokenText(value: unknown): boolean {
  return typeof value === 'string'
    ? /\p{Surrogate}/u.test(value)
    : Object.values(value ?? {}).some(holdsBrokenText);
}

/** Refuses with `invalidInput`, and names the first wrong field in `details.field`. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, {abortEarly: true});
  if (!parsed.success) {
    refuse('invalidInput', {field: v.getDotPath(parsed.issues[0])});
  }
  return holdsBrokenText(parsed.output)
    ? refuse('invalidInput')
    : parsed.output;
}

function callerOf(request: Request): string {
  // Google appends the address that it saw. Earlier entries are the caller's own claim.
  const address = request.get('x-forwarded-for')?.split(',').at(-1) ?? '';
  // One IPv6 subscriber holds every address that shares its first four groups.
  return address.trim().split(':').slice(0, 4).join(':');
}

function defineCall<Schema extends v.GenericSchema, Asker, Reply>(
  identify: Identify<Asker>,
  schema: Schema,
  handle: Handler<Schema, Asker, Reply>,
  options?: CallableOptions,
): Callable<Reply> {
  return onCall({region: REGION, ...options}, async request => {
    try {
      const asker = await identify(request);
      return await handle(parseInput(schema, request.data ?? {}), {
        ...asker,
        now: Date.now(),
        caller: callerOf(request.rawRequest),
      });
    } catch (error) {
      throw asRefusal(error);
    }
  });
}

export function shopperCallFor<Asker>(
  identify: Identify<Asker>,
): DefineShopperCall<Asker> {
  return (name, handle, options) =>
    defineCall(identify, callInputs[name], handle, options);
}

/** For guests and signed-in people alike. */
export const openCall = shopperCallFor(asVisitor);
/** For anyone who is signed in, with or without a card. */
export const userCall = shopperCallFor(asUser);
/** For those who have registered a card. */
export const memberCall = shopperCallFor(asMember);

/** Checks only the sign-in, and leaves the account to the handler. */
export const tokenCall = shopperCallFor(async request => ({
  uid: signedInUid(request),
}));

/**
 * A member's call that writes, as one transaction. The account is checked
 * inside it, so a call in flight cannot write after a deletion.
 */
export const memberTransaction: DefineShopperCall<
  Member & {transaction: Transaction}
> = (name, handle, options) =>
  tokenCall(
    name,
    (input, call) =>
      db.runTransaction(async transaction => {
        const member = memberIn(
          await transaction.get(db.doc(`users/${call.uid}`)),
        );
        return handle(input, {...call, ...member, transaction});
      }),
    options,
  );

export function staffCall<Schema extends v.GenericSchema, Reply>(
  schema: Schema,
  handle: Handler<Schema, Staff, Reply>,
  options?: CallableOptions,
): Callable<Reply> {
  return defineCall(asStaff, schema, handle, options);
}
