import type { WaitingEvaluation } from '@countersign/core';
import { t } from 'i18next';
import { Badge, Badges } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { dotted, showAmount } from '@/i18n/format';

const PROBLEM_ICONS = { late: 'clock-outline', short: 'alert-outline', returned: 'undo-variant' } as const;

interface OtherPurchasesProps {
  supplier: string;
  purchases: WaitingEvaluation[];
  ticked: WaitingEvaluation[];
  onChange: (ticked: WaitingEvaluation[]) => void;
}

/** The supplier's other purchases that wait for a rating, to be given the same scores. */
export function OtherPurchases({ supplier, purchases, ticked, onChange }: OtherPurchasesProps) {
  const uneventful = purchases.filter(({ problems }) => problems.length === 0);
  const toggle = (purchase: WaitingEvaluation) =>
    onChange(ticked.includes(purchase) ? ticked.filter((other) => other !== purchase) : [...ticked, purchase]);
  return (
    <Section
      title={t('evaluation.others')}
      aside={
        ticked.length > 0 ? (
          <LinkButton label={t('evaluation.untickAll')} onPress={() => onChange([])} />
        ) : (
          uneventful.length > 0 && (
            <LinkButton label={t('evaluation.tickOnTime')} onPress={() => onChange(uneventful)} />
          )
        )
      }
    >
      <Note className="-mt-2">{t('evaluation.othersText', { supplier })}</Note>
      <RowsCard>
        {purchases.map((purchase) => (
          <Checkbox
            key={purchase.id}
            label={purchase.title}
            note={dotted(purchase.number, showAmount(purchase.total))}
            on={ticked.includes(purchase)}
            onPress={() => toggle(purchase)}
          >
            {purchase.problems.length > 0 && (
              <Badges className="py-1">
                {purchase.problems.map((problem) => (
                  <Badge
                    key={problem}
                    tone="amber"
                    icon={PROBLEM_ICONS[problem]}
                    label={t(`evaluation.problems.${problem}`)}
                  />
                ))}
              </Badges>
            )}
          </Checkbox>
        ))}
      </RowsCard>
    </Section>
  );
}
