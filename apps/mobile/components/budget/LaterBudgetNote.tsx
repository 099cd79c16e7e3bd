import { t } from 'i18next';
import { Note } from '@/components/ui/Text';

export function LaterBudgetNote({ yearName }: { yearName: string }) {
  return <Note colour="ink">{t('budget.countsLater', { year: yearName })}</Note>;
}
