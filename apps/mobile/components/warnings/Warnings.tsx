import type { RequestDetail, WarningCode } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { Badge, Badges } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icon-set';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/theme';

const ICONS: Record<WarningCode, IconName> = {
  not_cheapest: 'alert-outline',
  single_offer: 'tag-outline',
  above_estimate: 'trending-up',
  over_budget: 'wallet-outline',
  arrives_late: 'clock-alert-outline',
  low_supplier_score: 'star-outline',
  old_rate: 'swap-horizontal',
  same_person: 'account-alert-outline',
  possible_duplicate: 'content-copy',
  possible_split: 'call-split',
  quote_withdrawn: 'undo-variant',
  already_invoiced: 'receipt-text-outline',
};

interface WarningsProps {
  request: Pick<RequestDetail, 'warnings'>;
}

export function WarningBadges({ request, className }: WarningsProps & { className?: string }) {
  return (
    <Badges className={className}>
      {request.warnings.map(({ code, title }) => (
        <Badge key={code} tone="amber" icon={ICONS[code]} label={title} />
      ))}
    </Badges>
  );
}

/** The warnings in a few words each. Pressing them unfolds their sentences. */
export function WarningChips({ request }: WarningsProps) {
  const [open, setOpen] = useState(false);
  if (request.warnings.length === 0) return null;
  return (
    <View className={open ? '-mt-2.5' : '-my-2.5'}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        ripple="none"
        className="min-h-touch flex-row items-center gap-2 rounded-banner py-2.5"
      >
        <WarningBadges request={request} className="flex-1" />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="amber" />
      </Touchable>
      {open && <WarningList request={request} />}
    </View>
  );
}

/** Why each warning is raised, with a link to the other request where this person may see it. */
export function WarningList({ request: { warnings } }: WarningsProps) {
  const navigation = useAppNavigation();
  const { fill } = useTheme();
  if (warnings.length === 0) return null;
  return (
    <View
      role="list"
      aria-label={t('warnings.title')}
      className="gap-2 rounded-banner px-3 py-2.5"
      style={{ backgroundColor: fill('amber') }}
    >
      {warnings.map(({ code, message, request: other }) => (
        <View key={code} role="listitem" className="flex-row gap-2.5">
          <Icon name={ICONS[code]} size={18} colour="amber" />
          <View className="flex-1 items-start">
            <Text variant="small" colour="amber">
              {message}
            </Text>
            {other && (
              <View className="-my-2.5 max-w-full">
                <LinkButton
                  underlined
                  colour="amber"
                  label={t('warnings.open', { number: other.number })}
                  onPress={() => navigation.push('RequestDetail', { id: other.id })}
                />
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
