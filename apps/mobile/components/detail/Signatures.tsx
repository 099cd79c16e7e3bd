import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { showActing } from '@/components/profile/person-words';
import { Badge } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MarkIcon } from '@/components/ui/Icon';
import { Spread } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { showWhen } from '@/i18n/format';
import type { Mark } from '@/theme/marks';

const NAMES_SHOWN_UNASKED = 5;

/** Who has signed and who still can, while a final approval or an acceptance needs two. */
export function Signatures({ request: { signatures } }: { request: RequestDetail }) {
  const { id: myId } = useUser();
  const [whole, setWhole] = useState(false);
  if (!signatures) return null;

  const { signed, canSign } = signatures;
  const names = [...canSign]
    .sort((a, b) => Number(b.id === myId) - Number(a.id === myId))
    .slice(0, whole ? undefined : NAMES_SHOWN_UNASKED)
    .map(({ id, name, onBehalfOf }) => showActing(id === myId ? t('common.you') : name, onBehalfOf));
  return (
    <Card className="px-3.5 py-3">
      <View role="group" aria-label={t('signatures.title')} className="gap-2">
        <Spread className="gap-y-1">
          <Text strong>{t('signatures.title')}</Text>
          <Badge tone="violet" icon="draw-pen" label={t('signatures.given', { count: signed.length })} />
        </Spread>
        {signed.map(({ id, name, onBehalfOf, at }) => (
          <Signer
            key={id}
            mark={{ icon: 'check', tone: 'green' }}
            names={showActing(name, onBehalfOf)}
            note={t('signatures.signedAt', { when: showWhen(at) })}
          />
        ))}
        <Signer
          mark={{ icon: 'clock-outline', tone: 'grey' }}
          names={names.join(', ') || t('signatures.nobody')}
          note={signed.length > 0 ? t('signatures.canSignSecond') : t('signatures.canSign')}
        />
        {names.length < canSign.length && (
          <LinkButton label={t('signatures.showAll', { count: canSign.length })} onPress={() => setWhole(true)} />
        )}
      </View>
    </Card>
  );
}

function Signer({ mark, names, note }: { mark: Mark; names: string; note: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <MarkIcon {...mark} size={28} />
      <View className="flex-1">
        <Text strong variant="small">
          {names}
        </Text>
        <Note variant="caption">{note}</Note>
      </View>
    </View>
  );
}
