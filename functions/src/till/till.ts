import {onRequest, type Request} from 'firebase-functions/https';
import * as v from 'valibot';
import {REGION} from '../../../domain/calls';
import {cardNumberSchema, idSchema} from '../../../domain/fields';
import {USES_POINT_SERVICE} from '../clients/pointService';
import {asRefusal, parseInput} from '../core';
import {claimCoupons, usableCoupons, type TillCoupon} from './coupons';
import {storeIdOfKey} from './keys';
import {refuseTill, TILL_STATUSES, type TillRefusal} from './refusals';

const MAX_BODY_BYTES = 8192;
const MAX_COUPONS_PER_SALE = 100;

const scanSchema = v.object({cardNumber: cardNumberSchema});
const claimSchema = v.object({
  cardNumber: cardNumberSchema,
  saleId: idSchema,
  couponIds: v.pipe(
    v.array(idSchema),
    v.nonEmpty(),
    v.maxLength(MAX_COUPONS_PER_SALE),
  ),
});

async function storeIdOf(request: Request): Promise<string> {
  const key = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  return (key && (await storeIdOfKey(key))) || refuseTill('badKey');
}

async function answer(request: Request): Promise<TillCoupon[]> {
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    refuseTill('tooLarge');
  }
  const here = {storeId: await storeIdOf(request), now: Date.now()};

  switch (`${request.method} ${request.path}`) {
    case 'POST /coupons':
      return usableCoupons({...here, ...parseInput(scanSchema, request.body)});
    case 'POST /claims': {
      const {cardNumber, saleId, couponIds} = parseInput(
        claimSchema,
        request.body,
      );
      return claimCoupons({...here, cardNumber}, saleId, couponIds);
    }
    default:
      return refuseTill('notFound');
  }
}

/** The contract in docs/till.md. */
export const till = onRequest(
  {region: REGION, ...USES_POINT_SERVICE},
  async (request, response) => {
    try {
      response.json({coupons: await answer(request)});
    } catch (error) {
      const refusal = asRefusal(error).details as {reason: TillRefusal};
      response.status(TILL_STATUSES[refusal.reason] ?? 500).json(refusal);
    }
  },
);
