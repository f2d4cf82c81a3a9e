import {Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Form, TextInput, useTranslate} from 'react-admin';
import {Navigate} from 'react-router-dom';
import {v4 as randomId} from 'uuid';
import * as v from 'valibot';
import {
  MAX_PUSH_BODY_LENGTH,
  MAX_PUSH_TITLE_LENGTH,
  sendPushSchema,
} from '../../../../domain/staff/pushes';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {FormBody} from '../../forms/FormBody';
import {validateWith} from '../../forms/validation';
import {useCall} from '../../server/calls';
import {LiveItemInput} from './LiveItemInput';
import {PushPreview} from './PushPreview';

const draftSchema = v.object(
  {
    ...sendPushSchema.entries,
    itemId: v.string('required'),
    itemTitle: v.nullish(v.string()),
  },
  'required',
);
type Draft = v.InferOutput<typeof draftSchema>;

export function PushForm(): ReactElement {
  const t = useTranslate();
  const call = useCall();
  const [pushId] = useState(() => randomId());
  const [draft, setDraft] = useState<Draft | null>(null);
  const send = useMutation({
    mutationFn: (push: Draft) => call('sendPush', push),
  });

  if (send.isSuccess) {
    return <Navigate to={`/pushes/${pushId}/show`} replace />;
  }
  return (
    <Page title={t('resources.pushes.create')}>
      <Form
        defaultValues={{pushId, kind: 'coupon'}}
        validate={validateWith(draftSchema)}
        onSubmit={(values: object) => setDraft(v.parse(draftSchema, values))}
        disableInvalidFormNotification
        noValidate>
        <FormBody action={t('resources.pushes.review')} cancelTo="/pushes">
          <Section
            title="resources.pushes.opens"
            note="resources.pushes.audience">
            <LiveItemInput />
          </Section>
          <Section title="resources.pushes.text">
            <TextInput
              source="title"
              helperText={t('form.atMost', {max: MAX_PUSH_TITLE_LENGTH})}
            />
            <TextInput
              source="body"
              multiline
              minRows={3}
              helperText={t('form.atMost', {max: MAX_PUSH_BODY_LENGTH})}
            />
          </Section>
        </FormBody>
      </Form>
      {draft && (
        <ConfirmDialog
          title={t('resources.pushes.confirm')}
          action={t('resources.pushes.send')}
          request={{...send, mutate: () => send.mutate(draft)}}
          onClose={() => setDraft(null)}>
          <PushPreview title={draft.title} body={draft.body} />
          <Typography>
            {t('resources.pushes.confirmEffect', {item: draft.itemTitle})}
          </Typography>
        </ConfirmDialog>
      )}
    </Page>
  );
}
