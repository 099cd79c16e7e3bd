import { formatIban, type SupplierAccountView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ShrinkToFitText } from '@/components/ui/ShrinkToFitText';
import { Note, Text } from '@/components/ui/Text';
import { labelled } from '@/i18n/format';

export function AccountDetails({
  account: { supplier, iban, bic, holder, warnings },
}: {
  account: SupplierAccountView;
}) {
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <ShrinkToFitText strong>{supplier.name}</ShrinkToFitText>
        <Text selectable variant="section" colour="ink">
          {formatIban(iban)}
        </Text>
        <Note>{labelled(t('bankAccount.holder'), holder)}</Note>
        {bic && <Note>{labelled(t('bankAccount.bic'), bic)}</Note>}
      </View>
      {warnings.length > 0 && (
        <Banner tone="amber" icon="alert-outline">
          {warnings.join(' ')}
        </Banner>
      )}
    </View>
  );
}
