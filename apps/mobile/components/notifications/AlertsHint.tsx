import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { systemAlerts } from '@/device/system-alerts';
import { useAlertPermission } from '@/queries/alerts';

/** Offers alerts to someone who has not been asked yet. */
export function AlertsPrompt({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { permission, ask } = useAlertPermission();
  if (permission !== 'unasked') return null;
  return (
    <View className={className}>
      <Banner tone="ink" icon="bell-ring-outline" action={{ label: t('alerts.turnOn'), onPress: () => ask() }}>
        {t('alerts.prompt')}
      </Banner>
    </View>
  );
}

/** Says how to get alerts, for as long as they are off. */
export function AlertsHint() {
  const { t } = useTranslation();
  const { permission } = useAlertPermission();
  const { host, openSettings } = systemAlerts;
  if (permission !== 'denied' && permission !== 'unsupported') return <AlertsPrompt />;
  return (
    <Banner
      tone="amber"
      icon="bell-off-outline"
      lead={t('alerts.off')}
      action={openSettings && { label: t('alerts.openSettings'), onPress: openSettings }}
    >
      {permission === 'denied' ? t(`alerts.allowIn.${host}`) : t('alerts.unsupported')}
    </Banner>
  );
}
