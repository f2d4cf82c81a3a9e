import {useState, type ReactElement, type ReactNode} from 'react';
import {useGetOne, useTranslate} from 'react-admin';
import {useLocation, useParams, useSearchParams} from 'react-router-dom';
import {v4 as randomId} from 'uuid';
import type {StaffCallReplies} from '../../../domain/staff/calls';
import type {Collection} from '../../../domain/staff/records';
import {Badge} from '../components/Badge';
import {Page} from '../components/Page';
import {Waiting} from '../components/Waiting';
import {useWording} from '../locales/useWording';
import {RecordForm} from './RecordForm';

interface Props {
  collection: Collection;
  /** What a new record starts with. */
  blank?: object;
  /** What a copy starts with too, in place of its original's values. */
  fresh: object;
  children: ReactNode;
}

/** The page that creates, copies (`?copyOf=`) or edits a record, as its address says. */
export function RecordEditor(props: Props): ReactElement {
  const {pathname, search} = useLocation();
  return <EditorPage key={pathname + search} {...props} />;
}

function EditorPage({collection, blank, fresh, children}: Props): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  const {id} = useParams();
  const [search] = useSearchParams();
  const handedOver: object | undefined = useLocation().state?.startWith;
  const [formId] = useState(() => randomId());
  const [newFields] = useState({
    id: formId,
    revision: null,
    withdrawn: false,
    ...fresh,
    ...handedOver,
  });

  // Fetched once for this form alone: a later fetch would replace what has been typed.
  const sourceId = id ?? search.get('copyOf') ?? undefined;
  const source = useGetOne<StaffCallReplies['getRecord']>(
    collection,
    {id: sourceId, meta: {formId}},
    {enabled: Boolean(sourceId), staleTime: 'static', gcTime: 0},
  );
  const stored = id ? source.data : undefined;

  return (
    <Page
      title={t(`resources.${collection}.${id ? 'edit' : 'create'}`)}
      note={
        stored?.updatedBy &&
        stored.updatedAt &&
        t('form.lastChange', {
          who: stored.updatedBy,
          when: wording.time(stored.updatedAt),
        })
      }
      actions={stored && <Badge status={stored.status} />}>
      {sourceId && !source.data ? (
        <Waiting on={source} />
      ) : (
        <RecordForm
          collection={collection}
          start={{
            ...(stored ?? {...blank, ...source.data, ...newFields}),
            formId,
          }}>
          {children}
        </RecordForm>
      )}
    </Page>
  );
}
