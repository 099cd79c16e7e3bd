import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { showActor } from '@/components/people/person-labels';
import { Badge } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { SpaceBetween } from '@/components/ui/Row';
import type { TonedIcon } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dayAndTime } from '@/i18n/format';

const NAMES_SHOWN_AT_FIRST = 5;

function showSigned(at: string): string {
  const { form, ...when } = dayAndTime(at);
  return t(`signatures.signed.${form}`, when);
}

/** Who has signed and who still can, while a final approval, a change or an acceptance needs two. */
export function Signatures({ request: { signatures } }: { request: Pick<RequestDetail, 'signatures'> }) {
  const { id: myId } = useUser();
  const [showAll, setShowAll] = useState(false);
  if (!signatures) return null;

  const { signed, canSign } = signatures;
  const names = [...canSign]
    .sort((a, b) => Number(b.id === myId) - Number(a.id === myId))
    .slice(0, showAll ? undefined : NAMES_SHOWN_AT_FIRST)
    .map(({ id, name, onBehalfOf }) => showActor(id === myId ? t('common.you') : name, onBehalfOf));
  return (
    <Card className="px-3.5 py-3">
      <View role="group" aria-label={t('signatures.title')} className="gap-2">
        <SpaceBetween className="gap-y-1">
          <Text strong>{t('signatures.title')}</Text>
          <Badge tone="violet" icon="draw-pen" label={t('signatures.given', { count: signed.length })} />
        </SpaceBetween>
        {signed.map(({ id, name, onBehalfOf, at }) => (
          <Signer
            key={id}
            tonedIcon={{ icon: 'check', tone: 'green' }}
            names={showActor(name, onBehalfOf)}
            note={showSigned(at)}
          />
        ))}
        <Signer
          tonedIcon={{ icon: 'clock-outline', tone: 'grey' }}
          names={names.join(', ') || t('signatures.nobody')}
          note={signed.length > 0 ? t('signatures.canSignSecond') : t('signatures.canSign')}
        />
        {names.length < canSign.length && (
          <LinkButton label={t('signatures.showAll', { count: canSign.length })} onPress={() => setShowAll(true)} />
        )}
      </View>
    </Card>
  );
}

function Signer({ tonedIcon, names, note }: { tonedIcon: TonedIcon; names: string; note: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile {...tonedIcon} size={28} />
      <View className="flex-1">
        <Text strong variant="small">
          {names}
        </Text>
        <Note variant="caption">{note}</Note>
      </View>
    </View>
  );
}
