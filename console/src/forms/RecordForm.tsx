import {Button} from '@mui/material';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {Form, useNotify, useTranslate, type RaRecord} from 'react-admin';
import {Link, Navigate} from 'react-router-dom';
import {staffCallInputs} from '../../../domain/staff/calls';
import type {Collection} from '../../../domain/staff/records';
import {Failure} from '../components/Failure';
import {reasonOf, useCall, type Input} from '../server/calls';
import {rememberRow} from '../server/queries';
import {FormBody} from './FormBody';
import {validateWith} from './validation';

const SAVE_CALLS = {
  news: 'saveNews',
  coupons: 'saveCoupon',
  flyers: 'saveFlyer',
  stores: 'saveStore',
} as const;

interface Props {
  collection: Collection;
  start: RaRecord;
  children: ReactNode;
}

export function RecordForm({collection, start, children}: Props): ReactElement {
  const t = useTranslate();
  const notify = useNotify();
  const call = useCall();
  const queryClient = useQueryClient();
  const name = SAVE_CALLS[collection];
  const {mutate, error, isPending, isSuccess} = useMutation({
    mutationFn: (values: object) => call(name, values as Input<typeof name>),
    onSuccess(saved) {
      rememberRow(queryClient, collection, saved);
      notify('form.saved', {type: 'success'});
    },
  });

  if (isSuccess) {
    return <Navigate to={`/${collection}`} />;
  }
  return (
    <Form
      record={start}
      validate={validateWith(staffCallInputs[name])}
      onSubmit={(values: object) => mutate(values)}
      disableInvalidFormNotification
      noValidate>
      <FormBody
        action={t('ra.action.save')}
        isBusy={isPending}
        cancelTo={`/${collection}`}
        failure={
          error && (
            <>
              <Failure error={error} />
              {reasonOf(error) === 'editConflict' && (
                <Button
                  component={Link}
                  to={`/${collection}/${start.id}`}
                  target="_blank">
                  {t('form.openLatest')}
                </Button>
              )}
            </>
          )
        }>
        {children}
      </FormBody>
    </Form>
  );
}
