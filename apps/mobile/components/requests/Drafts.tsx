import { estimatedTotal } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { StatusBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SpaceBetween } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Note, Text } from '@/components/ui/Text';
import { showAge, showMoney } from '@/i18n/format';
import { useDrafts, type Draft } from '@/queries/drafts';

/** `nextTitle` heads the rows that follow, which need a title only when there are drafts above them. */
export function Drafts({ nextTitle }: { nextTitle?: string }) {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <View className="gap-3">
      <Section title={t('drafts.title')}>
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </Section>
      {nextTitle && <Section title={nextTitle} />}
    </View>
  );
}

function DraftCard({ draft: { id, values, savedAt } }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('NewRequest', { draft: id })} className="gap-0.5 px-4 py-3">
      <SpaceBetween>
        <Text strong>{values.title.trim() || t('drafts.untitled')}</Text>
        <StatusBadge status="draft" />
      </SpaceBetween>
      <SpaceBetween>
        <Note>{t('drafts.savedAgo', { age: showAge(savedAt) })}</Note>
        <Text strong>{showMoney(estimatedTotal(values.lines, values.currency))}</Text>
      </SpaceBetween>
    </Card>
  );
}
