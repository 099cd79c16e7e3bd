import { fold, matchesSearch, type ReviewRuleView } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { NoMatches } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dotted, showAmount } from '@/i18n/format';
import { useCategories, useCostCentres, useReviewRules } from '@/queries/company';

interface PolicyRow {
  id: string;
  title: string;
  note?: string;
  people?: string;
}

function showConditions({ category, costCentre, above }: ReviewRuleView, currency: string): string {
  const conditions = dotted(
    category?.name,
    costCentre && t('detail.costCentre', { code: costCentre }),
    above && t('reviews.above', { amount: showAmount({ amount: above, currency }) }),
  );
  return conditions || t('reviews.everyPurchase');
}

function usePolicy(): { title: string; data: PolicyRow[] }[] {
  const { currency } = useUser().company;
  const { data: centres = [] } = useCostCentres();
  const { data: rules = [] } = useReviewRules();
  const { data: categories = [] } = useCategories();
  return [
    {
      title: t('reviews.rules'),
      data: rules.map((rule) => ({
        id: rule.id,
        title: rule.name,
        note: showConditions(rule, currency),
        people: rule.reviewers.map(({ name }) => name).join(', '),
      })),
    },
    {
      title: t('reviews.owners'),
      data: centres.flatMap(({ id, code, name, owner, active }) =>
        owner && active ? { id, title: `${code} ${name}`, people: owner.name } : [],
      ),
    },
    { title: t('reviews.categories'), data: categories.map(({ id, name }) => ({ id, title: name })) },
  ];
}

/** A link to the company's rules, owners and categories, if it has any. */
export function ReviewPolicy() {
  const policy = usePolicy();
  const [open, setOpen] = useState(false);
  const [q, setQ] = useState('');
  if (policy.every(({ data }) => data.length === 0)) return null;

  const matches = ({ title, note, people }: PolicyRow) => matchesSearch(fold(dotted(title, note, people)), q);
  return (
    <View className="-mt-3 items-start px-1">
      <LinkButton icon="account-check-outline" label={t('reviews.policy')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={t('reviews.policy')} onClose={() => setOpen(false)}>
          <Column className="pb-2">
            <SearchPill hint={t('company.search')} value={q} onSearch={setQ} />
          </Column>
          <SectionList
            tabIndex={0}
            sections={policy
              .map(({ title, data }) => ({ title, data: data.filter(matches) }))
              .filter(({ data }) => data.length > 0)}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <Column>
                <Heading className="px-1 pt-3">{section.title}</Heading>
              </Column>
            )}
            renderItem={({ item: { title, note, people } }) => (
              <Column>
                <View className="border-b border-line px-1">
                  <Row title={title} note={note}>
                    {people && <Note>{people}</Note>}
                  </Row>
                </View>
              </Column>
            )}
            ListEmptyComponent={<NoMatches />}
          />
        </Sheet>
      )}
    </View>
  );
}
