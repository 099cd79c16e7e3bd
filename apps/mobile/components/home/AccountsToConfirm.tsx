import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { useLayout } from '@/context/layout';

export function AccountsToConfirm({ count }: { count: number }) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  return (
    <Card onPress={() => navigation.navigate('BankAccounts')} className="px-3.5 py-1.5">
      <Row
        leading={!stacked && <IconTile size={48} tone="amber" icon="bank-outline" />}
        title={t('bankAccounts.toConfirm', { count })}
        note={t('bankAccounts.purpose')}
        trailing={<Chevron />}
      />
    </Card>
  );
}
