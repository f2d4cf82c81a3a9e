import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  AutocompleteInput,
  RadioButtonGroupInput,
  useTranslate,
} from 'react-admin';
import {useFormContext, useWatch} from 'react-hook-form';
import type {SendPushInput} from '../../../../domain/staff/pushes';
import type {Row} from '../../../../domain/staff/records';
import {Failure} from '../../components/Failure';
import {useCall} from '../../server/calls';
import {rowsQuery} from '../../server/queries';

const COLLECTION_OF = {coupon: 'coupons', news: 'news'} as const;
const KIND_CHOICES = Object.keys(COLLECTION_OF).map(id => ({
  id,
  name: `resources.pushes.kinds.${id}`,
}));

function onlyLive(rows: Row[]): Row[] {
  return rows.filter(row => row.status === 'live');
}

/** Chooses the coupon or news item that a push opens. */
export function LiveItemInput(): ReactElement {
  const t = useTranslate();
  const {setValue} = useFormContext();
  const kind = useWatch<SendPushInput, 'kind'>({name: 'kind'});
  const items = useQuery({
    ...rowsQuery(useCall(), COLLECTION_OF[kind]),
    staleTime: 0,
    select: onlyLive,
  });
  return (
    <>
      <RadioButtonGroupInput
        source="kind"
        choices={KIND_CHOICES}
        helperText={false}
        onChange={() => setValue('itemId', null)}
      />
      <AutocompleteInput
        key={kind}
        source="itemId"
        choices={items.data ?? []}
        optionText="title"
        noOptionsText={t(
          items.isPending ? 'ra.page.loading' : 'resources.pushes.noLiveItems',
        )}
        onChange={(_, item) => setValue('itemTitle', item && item.title)}
        autoHighlight
      />
      <Failure error={items.error} onRetry={items.refetch} />
    </>
  );
}
