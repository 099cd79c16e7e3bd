import { WORKING_STAGES, type Home, type WorkingStage } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { useNewRequest } from '@/components/requests/new-request';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { STAGE_ICONS } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { showDuration, showNumber } from '@/i18n/format';

export function WaitingCounts({ home: { waiting, oldestWaitingSince } }: { home: Home }) {
  const { stacked } = useLayout();
  const newRequest = useNewRequest();
  const cell = `justify-center px-1.5 ${stacked ? 'w-full' : 'w-1/2'}`;
  return (
    <>
      {/* A column of counts would push it out of sight. */}
      {stacked && newRequest && <Button {...newRequest} />}
      <Section
        title={t('home.waiting')}
        aside={
          oldestWaitingSince && (
            <Note className="py-1.5">{t('home.oldest', { duration: showDuration(oldestWaitingSince) })}</Note>
          )
        }
      >
        <View className="-mx-1.5 flex-row flex-wrap gap-y-2">
          {WORKING_STAGES.map((stage) => (
            <View key={stage} className={cell}>
              <Count stage={stage} count={waiting[stage]} />
            </View>
          ))}
          {!stacked && newRequest && (
            <View className={cell}>
              <Button {...newRequest} />
            </View>
          )}
        </View>
      </Section>
    </>
  );
}

function Count({ stage, count }: { stage: WorkingStage; count: number }) {
  const navigation = useAppNavigation();
  const name = t(`stage.${stage}`);
  const { stacked } = useLayout();
  const idle = count === 0;
  return (
    <Card
      flat={idle}
      aria-label={t('home.count', { name, count })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Requests', params: { waiting: true, stage } })}
      className="grow flex-row items-center gap-2.5 px-3 py-2"
    >
      <IconTile size={36} {...STAGE_ICONS[stage]} {...(idle && { tone: 'grey', background: 'field' })} />
      <View className={`flex-1 ${stacked ? 'flex-row-reverse items-center justify-between' : ''}`}>
        <Text variant="title" colour={idle ? 'muted' : 'text'} style={idle && { fontWeight: '400' }}>
          {showNumber(String(count))}
        </Text>
        <Note>{name}</Note>
      </View>
    </Card>
  );
}
