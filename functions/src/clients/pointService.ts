import * as v from 'valibot';
import {cardSchema, pointEntrySchema} from '../../../domain/card';
import {idSchema} from '../../../domain/fields';
import type {Profile} from '../../../domain/profile';
import {isRealDate, SECOND} from '../../../domain/time';
import {logFault, refuse, secureUrl} from '../core';
import {POINT_SERVICE_SECRET, POINT_SERVICE_URL} from '../core/settings';

// This file speaks the contract in docs/point-service.md.

const TIME_LIMIT = 5 * SECOND;
const DECLINED = 409;

const whole = v.pipe(v.number(), v.safeInteger());
const count = v.pipe(whole, v.minValue(0));

const serviceCardSchema = v.object({
  cardNumber: cardSchema.entries.cardNumber,
  memberId: v.nullable(idSchema),
  status: v.picklist(['active', 'suspended']),
  balanceYen: count,
  // A refund can take back points that were already spent.
  pointBalance: whole,
  pointsExpiring: count,
  pointsExpireOn: v.nullable(v.pipe(v.string(), v.check(isRealDate))),
  revision: count,
});

const serviceEntrySchema = v.object({
  sequence: count,
  storeId: v.nullable(idSchema),
  delta: whole,
  reason: pointEntrySchema.entries.reason,
  at: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), whole),
});

const statementSchema = v.object({
  card: serviceCardSchema,
  entries: v.array(serviceEntrySchema),
});
const declinedSchema = v.object({
  reason: v.picklist([
    'cardNotFound',
    'cardLinkedElsewhere',
    'cardHolderMismatch',
  ]),
});

export type ServiceCard = v.InferOutput<typeof serviceCardSchema>;
export type Statement = v.InferOutput<typeof statementSchema>;
type Holder = Pick<Profile, 'phone' | 'birthDate'>;

/** The options of any function that uses this client. */
export const USES_POINT_SERVICE = {secrets: [POINT_SERVICE_SECRET]};

/** Passes on the service's own refusals. Any other trouble is `pointServiceUnavailable`. */
async function ask<Schema extends v.GenericSchema>(
  path: string,
  body: object,
  replySchema: Schema,
): Promise<v.InferOutput<Schema>> {
  let declined: v.InferOutput<typeof declinedSchema>;
  try {
    const response = await fetch(secureUrl(POINT_SERVICE_URL.value(), path), {
      method: 'POST',
      headers: {
        authorization: `Bearer ${POINT_SERVICE_SECRET.value()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIME_LIMIT),
    });
    if (response.ok) {
      return v.parse(replySchema, await response.json());
    }
    if (response.status !== DECLINED) {
      throw Object.assign(new Error('Unexpected status'), {
        code: response.status,
      });
    }
    declined = v.parse(declinedSchema, await response.json());
  } catch (error) {
    logFault(`The point service's ${path}`, error);
    refuse('pointServiceUnavailable');
  }
  return refuse(declined.reason);
}

function cardReplyFor(
  memberId: string,
): v.GenericSchema<unknown, {card: ServiceCard}> {
  return v.object({
    card: v.object({
      ...serviceCardSchema.entries,
      memberId: v.literal(memberId),
    }),
  });
}

/** The service is told nothing else of a profile. */
function holderIn({phone, birthDate}: Holder): Holder {
  return {phone, birthDate};
}

/** Gives the same card each time for one member. */
export async function issueCard(
  memberId: string,
  profile: Profile,
): Promise<ServiceCard> {
  const body = {memberId, holder: holderIn(profile)};
  return (await ask('/issue', body, cardReplyFor(memberId))).card;
}

export async function linkCard(
  memberId: string,
  profile: Profile,
  cardNumber: string,
): Promise<ServiceCard> {
  const body = {memberId, holder: holderIn(profile), cardNumber};
  return (await ask('/link', body, cardReplyFor(memberId))).card;
}

/** Leaves the member's latest phone and birth date on file, for linking the card again. */
export async function unlinkCard(
  memberId: string,
  profile: Profile | null,
): Promise<void> {
  const body = {memberId, holder: profile && holderIn(profile)};
  await ask('/unlink', body, v.object({unlinked: v.literal(true)}));
}

/** For a replaced number, this is the statement of the card that replaced it. */
export function fetchStatement(
  memberId: string,
  cardNumber: string,
  entries: {after: number; limit: number},
): Promise<Statement> {
  const notAnothersSchema = v.pipe(
    statementSchema,
    v.check(({card}) => card.memberId === memberId || card.memberId === null),
  );
  return ask('/statement', {cardNumber, ...entries}, notAnothersSchema);
}

/** For a replaced number, this is the card that replaced it. */
export async function lookUpCard(cardNumber: string): Promise<ServiceCard> {
  const body = {cardNumber, after: 0, limit: 0};
  return (await ask('/statement', body, statementSchema)).card;
}
