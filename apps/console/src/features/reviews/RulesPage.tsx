import { ReviewRuleQuery, type ReviewRuleView } from '@countersign/core';
import { Anchor, Text } from '@mantine/core';
import { mdiAccountCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { ReviewerNames } from '../../company/ReviewerNames';
import { ListActions, NothingMatches } from '../../company/list-parts';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { FilterBar, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { useEditLabel } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { ReviewsHeader } from './ReviewsHeader';
import { RuleDrawer } from './RuleDrawer';
import { useRuleSentence } from './useRuleSentence';

function NoRules() {
  return (
    <EmptyState icon={mdiAccountCheckOutline} title={t('reviewsPage.emptyTitle')}>
      {t('reviewsPage.emptyHint')}
    </EmptyState>
  );
}

function OwnersNote() {
  const link = (
    <Anchor key="link" component={Link} to="/cost-centres" inherit underline="always">
      {t('costCentresPage.title')}
    </Anchor>
  );
  return (
    <Text fz={13} c="dimmed">
      {t.parts('reviewsPage.ownersNote', { link })}
    </Text>
  );
}

export function RulesPage() {
  const list = usePagedList({
    name: 'review-rules',
    schema: ReviewRuleQuery,
    defaults: { total: 'true' },
    fetch: api.reviewRules.list,
  });
  const { q, limit } = list.params;
  const needsSearch = (useSummary().data?.reviews.rules ?? 0) > limit || Boolean(q);
  const sentenceOf = useRuleSentence();
  const editLabel = useEditLabel();
  const [editing, setEditing] = useState<{ rule?: ReviewRuleView }>();

  const columns: Column<ReviewRuleView>[] = [
    { header: t('reviewsPage.rule'), width: '55%', cell: (rule) => <b>{sentenceOf(rule)}</b> },
    { header: t('reviewsPage.reviewers'), cell: ({ reviewers }) => <ReviewerNames reviewers={reviewers} /> },
  ];

  return (
    <>
      <ReviewsHeader shown="review-rules">
        <ListActions
          kind="review-rules"
          filters={list.params}
          addLabel={t('reviewsPage.addRule')}
          onAdd={() => setEditing({})}
        />
      </ReviewsHeader>
      {needsSearch && (
        <FilterBar>
          <SearchBox placeholder={t('common.name')} value={q} onChange={(text) => list.set({ q: text })} />
        </FilterBar>
      )}
      <Card flush>
        <PagedTable
          label={t('reviewsPage.tab.review-rules')}
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          open={{ label: (rule) => editLabel({ name: sentenceOf(rule) }), run: (rule) => setEditing({ rule }) }}
          isSelected={({ id }) => id === editing?.rule?.id}
          empty={q ? <NothingMatches /> : <NoRules />}
        />
      </Card>
      <OwnersNote />
      {editing && <RuleDrawer opened={editing.rule} onClose={() => setEditing(undefined)} />}
    </>
  );
}
