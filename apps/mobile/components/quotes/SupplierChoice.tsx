import type { Named, RequestDetail, Supplier } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showSupplierNote } from '@/components/suppliers/supplier-labels';
import { SupplierList } from '@/components/suppliers/SupplierList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';

interface SupplierChoiceProps {
  request: RequestDetail;
  chosen: Named[];
  onChange: (chosen: Named[]) => void;
  onNext: () => void;
  onClose: () => void;
}

export function SupplierChoice({ request, chosen, onChange, onNext, onClose }: SupplierChoiceProps) {
  const { t } = useTranslation();
  const isChosen = (supplier: Named) => chosen.some(({ id }) => id === supplier.id);

  function toggle(supplier: Named) {
    onChange(isChosen(supplier) ? chosen.filter(({ id }) => id !== supplier.id) : [...chosen, supplier]);
  }

  function blockerFor({ id, email }: Supplier) {
    if (!email) return t('quotes.noEmail');
    const invited = request.quotes.invitations.some(({ supplierId, live }) => live && supplierId === id);
    return invited ? t('quotes.alreadyInvited') : undefined;
  }

  return (
    <Sheet
      tall
      title={t('quotes.whom')}
      text={chosen.length > 0 ? t('quotes.chosen', { count: chosen.length }) : t('quotes.chooseSome')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button look="quiet" label={t('common.goBack')} onPress={onClose} />
          <Button label={t('quotes.next')} disabled={chosen.length === 0} onPress={onNext} />
        </ButtonRow>
      }
    >
      <SupplierList>
        {(supplier) => (
          <Candidate
            supplier={supplier}
            on={isChosen(supplier)}
            blocker={blockerFor(supplier)}
            onPress={() => toggle(supplier)}
          />
        )}
      </SupplierList>
    </Sheet>
  );
}

interface CandidateProps {
  supplier: Supplier;
  on: boolean;
  /** Why it cannot be invited. */
  blocker?: string;
  onPress: () => void;
}

function Candidate({ supplier, on, blocker, onPress }: CandidateProps) {
  const disabled = blocker !== undefined && !on;
  const unticked = disabled ? 'cancel' : 'checkbox-blank-outline';
  return (
    <View className="border-b border-line px-1">
      <Touchable
        role="checkbox"
        aria-checked={on}
        disabled={disabled}
        onPress={onPress}
        className="-mx-2 rounded-banner px-2"
      >
        <Row
          leading={<Icon name={on ? 'checkbox-marked' : unticked} size={24} colour={on ? 'ink' : 'outline'} />}
          title={supplier.name}
          note={blocker ?? showSupplierNote(supplier)}
          colour={disabled ? 'muted' : 'text'}
        />
      </Touchable>
    </View>
  );
}
