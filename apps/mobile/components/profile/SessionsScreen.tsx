import type { Session } from '@countersign/core';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Button, LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Header, RefreshButton } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { ActionBar, Body, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { dotted, showAge } from '@/i18n/format';
import { useRevokeSession, useSessions } from '@/queries/sessions';
import { SignOutSheet } from './SignOut';

const PLATFORMS = ['ios', 'android', 'web'] as const;

export function SessionsScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const sessions = useSessions();
  const [revoking, setRevoking] = useState<Session | 'others'>();
  const current = sessions.data?.find((session) => session.current);
  const others = sessions.data?.filter((session) => !session.current) ?? [];

  return (
    <Screen>
      <Header title={t('sessions.title')} control={<RefreshButton />} />
      <LastUpdatedBanner query={sessions} />
      <Body>
        <Loaded query={sessions} skeleton={<RowsSkeleton />}>
          {() => (
            <>
              <Text colour="muted">{t('sessions.intro')}</Text>
              {current && (
                <Section title={t('sessions.thisDevice')}>
                  <RowsCard>
                    <SessionRow session={current}>
                      <Badge tone="green" icon="check-circle-outline" label={t('sessions.current')} />
                    </SessionRow>
                    <LinkButton
                      icon="logout"
                      colour="red"
                      label={t('sessions.revokeCurrent')}
                      disabled={!online}
                      onPress={() => setRevoking(current)}
                    />
                  </RowsCard>
                </Section>
              )}
              <Section title={dotted(t('sessions.others'), others.length > 0 && String(others.length))}>
                {others.map((session) => (
                  <RowsCard key={session.id}>
                    <SessionRow session={session}>
                      <Button
                        small
                        look="danger"
                        label={t('sessions.revoke')}
                        spokenLabel={t('sessions.revokeNamed', { name: session.deviceName })}
                        disabled={!online}
                        onPress={() => setRevoking(session)}
                      />
                    </SessionRow>
                  </RowsCard>
                ))}
                <Banner tone="ink" icon="information-outline">
                  {others.length > 0 ? t('sessions.effect') : t('sessions.noOthers')}
                </Banner>
              </Section>
            </>
          )}
        </Loaded>
      </Body>
      {others.length > 0 && (
        <ActionBar>
          <Button
            look="danger"
            label={t('sessions.revokeOthers')}
            disabled={!online}
            onPress={() => setRevoking('others')}
          />
        </ActionBar>
      )}
      {revoking && <RevokeSheet which={revoking} onClose={() => setRevoking(undefined)} />}
    </Screen>
  );
}

function SessionRow({
  session: { deviceName, platform, lastActiveAt, current },
  children,
}: PropsWithChildren<{ session: Session }>) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  const known = PLATFORMS.find((name) => name === platform);
  return (
    <Row
      leading={!stacked && <IconTile icon={platform === 'web' ? 'laptop' : 'cellphone'} tone="ink" size={48} />}
      title={deviceName}
      note={dotted(
        known ? t(`sessions.platforms.${known}`) : platform,
        current ? t('sessions.activeNow') : t('sessions.activeAgo', { age: showAge(lastActiveAt) }),
      )}
      control={children}
    />
  );
}

function RevokeSheet({ which, onClose }: { which: Session | 'others'; onClose: () => void }) {
  const { t } = useTranslation();
  const revoke = useRevokeSession();
  const title = which === 'others' ? t('sessions.confirmOthers') : t('sessions.confirmOne', { name: which.deviceName });
  const sheet = { title, label: t('sessions.revoke'), onClose };
  if (which !== 'others' && which.current) return <SignOutSheet {...sheet} text={t('sessions.ownEffect')} />;
  return <ConfirmSheet {...sheet} icon="logout" text={t('sessions.effect')} onConfirm={() => revoke(which)} />;
}
