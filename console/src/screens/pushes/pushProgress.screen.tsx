import {Alert, Button, LinearProgress, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useGetOne, useTranslate} from 'react-admin';
import {useParams} from 'react-router-dom';
import {
  canResume,
  pushProgress,
  type Push,
} from '../../../../domain/staff/pushes';
import {SECOND} from '../../../../domain/time';
import {Badge} from '../../components/Badge';
import {Failure} from '../../components/Failure';
import {Figure} from '../../components/Figure';
import {Page} from '../../components/Page';
import {SideBySide} from '../../components/Section';
import {Waiting} from '../../components/Waiting';
import {useWording} from '../../locales/useWording';
import {useCall} from '../../server/calls';
import {PushPreview} from './PushPreview';

const COUNTS = ['sent', 'skipped', 'dead', 'failed'] as const;
const AT_REST: (Push['status'] | undefined)[] = ['done', 'stopped', undefined];

export function PushProgress(): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  const call = useCall();
  const {id} = useParams();
  const query = useGetOne<Push>(
    'pushes',
    {id},
    {
      refetchInterval: ({state}) =>
        !AT_REST.includes(state.data?.status) && SECOND,
    },
  );
  const resume = useMutation({
    mutationFn: (push: Push) => call('sendPush', {...push, pushId: push.id}),
    onSettled: () => query.refetch(),
  });

  const push = query.data;
  if (!push) {
    return <Waiting on={query} />;
  }
  const percent = Math.floor(pushProgress(push) * 100);
  return (
    <Page
      title={t('resources.pushes.progress')}
      note={t('resources.pushes.startedBy', {
        who: push.createdBy,
        when: wording.time(push.createdAt),
      })}
      actions={<Badge status={push.status} />}>
      <PushPreview title={push.title} body={push.body} />
      <div>
        <Typography variant="subtitle2" sx={{mb: 1}}>
          {t('resources.pushes.reached', {
            percent,
            count: push.deviceCount.toLocaleString(),
          })}
        </Typography>
        <LinearProgress
          variant="determinate"
          value={percent}
          aria-label={t('resources.pushes.progress')}
        />
      </div>
      {canResume(push, query.dataUpdatedAt) && (
        <Alert
          severity="warning"
          action={
            <Button
              color="inherit"
              loading={resume.isPending}
              onClick={() => resume.mutate(push)}>
              {t('resources.pushes.resume')}
            </Button>
          }>
          {t(`resources.pushes.stopReasons.${push.stopReason ?? 'stalled'}`)}
        </Alert>
      )}
      <Failure error={resume.error ?? query.error} />
      <SideBySide>
        {COUNTS.map(name => (
          <Figure
            key={name}
            label={t(`resources.pushes.counts.${name}`)}
            value={push.counts[name]}
            note={t(`resources.pushes.countNotes.${name}`)}
          />
        ))}
      </SideBySide>
    </Page>
  );
}
