import type {ReactElement, ReactNode} from 'react';
import {DataTable} from 'react-admin';
import type {Row} from '../../../domain/staff/records';
import {useWording} from '../locales/useWording';
import {TwoLines} from './TwoLines';

const Column = DataTable.Col<Row<'stores'>>;

export function StoreColumns({
  renderLead,
}: {
  renderLead?: (store: Row<'stores'>) => ReactNode;
}): ReactElement {
  const wording = useWording();
  return (
    <>
      <Column
        source="name"
        render={store => (
          <TwoLines
            lead={renderLead?.(store)}
            title={store.name}
            line={store.address}
          />
        )}
      />
      <Column source="id" />
      <Column source="brand" render={store => wording.brand(store.brand)} />
      <Column
        source="prefecture"
        render={store => wording.prefecture(store.prefecture)}
      />
    </>
  );
}
