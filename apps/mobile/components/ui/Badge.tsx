import type { Stage } from '@countersign/core';
import { t } from 'i18next';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { STAGE_ICONS, STATUS_ICONS, type AnyStatus, type TonedIcon } from './status-icons';
import { Text } from './Text';

export function Badge({ label, tone, icon }: { label: string; tone: TonedIcon['tone']; icon?: IconName }) {
  const { fill } = useTheme();
  return (
    <View
      className="min-h-6 max-w-full flex-row items-center gap-1 rounded-banner px-2 py-0.5"
      style={{ backgroundColor: fill(tone) }}
    >
      {icon && <Icon name={icon} size={14} colour={tone} />}
      <Text strong variant="caption" colour={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Grey once the request has stopped at this stage for good. */
export function StageBadge({ stage, stopped }: { stage: Stage; stopped?: boolean }) {
  const { icon, tone } = STAGE_ICONS[stage];
  return <Badge label={t(`stage.${stage}`)} icon={icon} tone={stopped ? 'grey' : tone} />;
}

export function StatusBadge({ status }: { status: AnyStatus }) {
  return <Badge label={t(`status.${status}`)} {...STATUS_ICONS[status]} />;
}

export function Badges({ children, className = '' }: ViewProps) {
  return <View className={`max-w-full flex-row flex-wrap gap-1.5 ${className}`}>{children}</View>;
}
