import { WORKING_STAGES, type Home, type WorkingStage } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { useNewRequest } from '@/components/requests/new-request';
import { NextRequestCard } from '@/components/requests/NextRequestCard';
import { useAppNavigation } from '@/components/routes';
import { Button, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { STAGE_ICONS } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { showDuration, showNumber } from '@/i18n/format';

function useOpenWaiting(stage?: WorkingStage) {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Requests', params: { waiting: true, ...(stage && { stage }) } });
}

export function WaitingCounts({ home: { waiting, waitingTotal, oldestWaiting, oldestWaitingSince } }: { home: Home }) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const newRequest = useNewRequest();
  const openAll = useOpenWaiting();
  const busy = WORKING_STAGES.filter((stage) => waiting[stage] > 0);
  const idle = WORKING_STAGES.filter((stage) => waiting[stage] === 0);
  return (
    <>
      {/* A column of counts would push it out of sight. */}
      {stacked && newRequest && <Button {...newRequest} />}
      <Section
        title={t('home.waiting')}
        aside={
          waitingTotal > 1 && <LinkButton label={t('home.seeAllWaiting', { count: waitingTotal })} onPress={openAll} />
        }
      >
        {oldestWaiting && oldestWaitingSince && (
          <NextRequestCard
            label={t('home.oldest', { duration: showDuration(oldestWaitingSince) })}
            request={oldestWaiting}
            onOpen={(id) => navigation.navigate('RequestDetail', { id })}
          />
        )}
        {busy.length > 0 && (
          <View className="-mx-1.5 flex-row flex-wrap gap-y-2">
            {busy.map((stage) => (
              <View key={stage} className={`grow px-1.5 ${stacked ? 'w-full' : 'w-1/2'}`}>
                <Count stage={stage} count={waiting[stage]} />
              </View>
            ))}
          </View>
        )}
        {idle.length > 0 && (
          <View className="-my-2 flex-row flex-wrap gap-x-1.5">
            {idle.map((stage) => (
              <ZeroCount key={stage} stage={stage} />
            ))}
          </View>
        )}
      </Section>
      {!stacked && newRequest && <Button {...newRequest} />}
    </>
  );
}

function Count({ stage, count }: { stage: WorkingStage; count: number }) {
  const name = t(`stage.${stage}`);
  const { stacked } = useLayout();
  return (
    <Card
      aria-label={t('home.count', { name, count })}
      onPress={useOpenWaiting(stage)}
      className="grow flex-row items-center gap-2.5 px-3 py-2"
    >
      <IconTile size={36} {...STAGE_ICONS[stage]} />
      <View className={`flex-1 ${stacked ? 'flex-row-reverse items-center justify-between' : ''}`}>
        <Text variant="title">{showNumber(String(count))}</Text>
        <Note>{name}</Note>
      </View>
    </Card>
  );
}

function ZeroCount({ stage }: { stage: WorkingStage }) {
  const name = t(`stage.${stage}`);
  return (
    <Touchable
      aria-label={t('home.count', { name, count: 0 })}
      onPress={useOpenWaiting(stage)}
      ripple="none"
      className="min-h-touch justify-center rounded-full"
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-field px-2.5">
        <Note strong variant="caption">
          {showNumber('0')}
        </Note>
        <Note variant="caption">{name}</Note>
      </View>
    </Touchable>
  );
}
