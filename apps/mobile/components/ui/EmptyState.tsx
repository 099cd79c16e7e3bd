import { hasStatus } from '@countersign/client';
import { t } from 'i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { useTheme } from '@/context/theme';
import { messageOf } from '@/queries/failures';
import { useRefresh } from '@/queries/offline-cache';
import { Button, type ButtonProps } from './Button';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import type { IconName } from './icon-set';

/** A signed form on a clipboard, with the icon in a corner. */
function Drawing({ icon }: { icon: IconName }) {
  const { ink, tint, soft, card } = useTheme().colours;
  return (
    <View aria-hidden>
      <Svg width={200} height={172} viewBox="0 0 200 172" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={100} cy={86} r={84} fill={tint} />
        <Circle cx={10} cy={43} r={5} fill={soft} />
        <Circle cx={18} cy={147} r={3.5} fill={ink} />
        <Circle cx={188} cy={35} r={7} stroke={soft} strokeWidth={2.5} />
        <Path d="M47 48l40-7 16 88-40 7z" fill={soft} stroke={soft} strokeWidth={22} />
        <Path
          d="M70 23h68q12 0 12 12v98q0 12-12 12H70q-12 0-12-12V35q0-12 12-12z"
          fill={card}
          stroke={ink}
          strokeWidth={3}
        />
        <Path d="M91 14h26q7 0 7 7v4q0 7-7 7H91q-7 0-7-7v-4q0-7 7-7z" fill={ink} />
        <Path d="M77 55h.1M77 74h.1M77 93h.1" stroke={soft} strokeWidth={10} />
        <Path d="M92 55h41M92 74h32M92 93h23" stroke={tint} strokeWidth={7} />
        <Path d="M72 128c3-9 8-15 10-13s-3 13 0 14 6-10 9-9 0 6 4 7 7-3 11-4" stroke={ink} strokeWidth={2.5} />
      </Svg>
      <View className="absolute left-[124px] top-[105px] rounded-full bg-page p-[3px]">
        <View className="h-[46px] w-[46px] items-center justify-center">
          <Gradient radius={23} />
          <Icon name={icon} size={26} colour="white" />
        </View>
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const { stacked } = useLayout();
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-6 py-8">
      {!stacked && <Drawing icon={icon} />}
      <Heading variant="title" colour="text" className="mt-4 text-center">
        {title}
      </Heading>
      <Text colour="muted" className="mb-3 text-center">
        {text}
      </Text>
      {action && (
        <View className="min-w-44 max-w-full">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function NoMatches({ onClear }: { onClear?: () => void }) {
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      text={t('common.noMatchesText')}
      action={onClear && { label: t('common.showAll'), look: 'outline', onPress: onClear }}
    />
  );
}

export function LoadFailed({ failure }: { failure: unknown }) {
  const online = useOnline();
  const { refresh, refreshing } = useRefresh();
  if (hasStatus(failure, 404) || hasStatus(failure, 422)) {
    return <EmptyState icon="help" title={t('connection.notFound')} text={t('connection.notFoundText')} />;
  }
  return (
    <EmptyState
      icon={online ? 'exclamation' : 'cloud-off-outline'}
      title={online ? t('connection.loadFailed') : t('connection.notCached')}
      text={online ? messageOf(failure) : t('connection.notCachedText')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: refresh, busy: refreshing }}
    />
  );
}
