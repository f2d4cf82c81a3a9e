import type {ReactElement} from 'react';
import {STORE_STATUSES} from '../../../../domain/staff/records';
import {RecordList} from '../../components/RecordList';
import {StoreColumns} from '../../components/StoreColumns';

export function StoreList(): ReactElement {
  return (
    <RecordList statuses={STORE_STATUSES} sort={{field: 'id', order: 'ASC'}}>
      <StoreColumns />
    </RecordList>
  );
}
