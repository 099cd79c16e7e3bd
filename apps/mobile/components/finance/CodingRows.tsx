import { codeAndName, CODING_ROLES, mayRead, type InvoiceView } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { LinkButton } from '@/components/ui/Button';
import { Row, SpaceBetween } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { showAmount } from '@/i18n/format';

interface Props {
  invoice: InvoiceView;
  currency: string;
  onCorrect: () => void;
}

/** Where an invoice is booked, for those who keep or check the books. */
export function CodingRows({ invoice, currency, onCorrect }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const keepsBooks = mayRead(useUser(), CODING_ROLES);
  if (!invoice.coding || invoice.voided || !keepsBooks) return null;
  return (
    <View className="my-1 border-y border-line">
      <SpaceBetween className="-mb-2 min-h-touch">
        <Text colour="muted">{t('coding.title')}</Text>
        {availabilityOf(invoice, 'correct_coding').enabled && (
          <LinkButton
            label={t('invoice.coding.correct')}
            spokenLabel={t('invoice.coding.correctSpoken', { number: invoice.invoiceNumber })}
            disabled={!online}
            onPress={onCorrect}
          />
        )}
      </SpaceBetween>
      {invoice.coding.map(({ ledgerAccount, taxCode, amount, tax }, at) => (
        <Row
          key={at}
          title={ledgerAccount ? codeAndName(ledgerAccount) : t('coding.defaultAccount')}
          note={taxCode ? codeAndName(taxCode) : Number(tax) === 0 ? null : t('coding.noTaxCode')}
          value={showAmount({ amount, currency })}
        />
      ))}
    </View>
  );
}
