import { PageQuery } from '@countersign/core';
import { api } from '../../api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { usePagedList } from '../../ui/usePagedList';
import { OPENS_REQUESTS } from '../request-columns';
import { nothingWaits, WAITING_COLUMNS } from '../waiting-columns';
import { ReportHeader } from './ReportHeader';

export function Waiting() {
  const list = usePagedList({ name: 'waiting', schema: PageQuery, fetch: api.reports.waiting });
  return (
    <>
      <ReportHeader subtitle="Every request that waits for someone, the longest wait first" filters={{}} />
      <Card flush>
        <PagedTable
          label="Waiting longest"
          list={list}
          columns={WAITING_COLUMNS}
          empty={nothingWaits}
          {...OPENS_REQUESTS}
        />
      </Card>
    </>
  );
}
