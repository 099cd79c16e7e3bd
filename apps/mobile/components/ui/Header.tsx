import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/components/routes';
import { ALWAYS_HAS_TOUCH } from '@/device/shell';
import { useRefresh } from '@/queries/offline-cache';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Column } from './Screen';
import { ShrinkToFitText } from './ShrinkToFitText';
import { Heading, Note, type TextProps } from './Text';

type Look = 'grey' | 'onAccent';

function BackButton({ look, onBack }: { look: Look; onBack?: () => void }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-left"
      look={look}
      label={t('common.back')}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

/** Replaces pull-to-refresh, which a mouse cannot do. */
export function RefreshButton({ look = 'grey' }: { look?: Look }) {
  const { refresh, refreshing } = useRefresh();
  if (ALWAYS_HAS_TOUCH) return null;
  return <IconButton icon="refresh" look={look} label={t('common.refresh')} onPress={refresh} busy={refreshing} />;
}

interface TitleProps {
  title: string;
  subtitle?: string;
}

const ScreenHeading = (props: TextProps) => <Heading level={1} {...props} />;

function Title({ title, subtitle, look }: TitleProps & { look: Look }) {
  const white = look === 'onAccent';
  return (
    <View className="flex-1">
      <ShrinkToFitText as={ScreenHeading} variant="title" colour={white ? 'white' : 'ink'} className="text-center">
        {title}
      </ShrinkToFitText>
      {subtitle && (
        <Note variant="caption" colour={white ? 'white' : 'muted'} className="text-center">
          {subtitle}
        </Note>
      )}
    </View>
  );
}

interface HeaderProps extends TitleProps {
  control?: ReactNode;
  onBack?: () => void;
}

export function Header({ control, onBack, ...texts }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Column className="flex-row items-center gap-2 pb-2" style={{ paddingTop: top + 10 }}>
      <BackButton look="grey" onBack={onBack} />
      <Title {...texts} look="grey" />
      <View className="w-touch">{control}</View>
    </Column>
  );
}

interface BandHeaderProps extends TitleProps {
  withBack?: boolean;
  /** Drawn across the band's lower edge. */
  search?: ReactNode;
}

export function BandHeader({ withBack, search, ...texts }: BandHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="z-10 pb-2">
      <View className={`bg-end ${search ? 'pb-9' : 'pb-3'}`} style={{ paddingTop: top + 12 }}>
        <Gradient />
        <Column className="min-h-touch flex-row items-center gap-2">
          <View className="w-touch">{withBack && <BackButton look="onAccent" />}</View>
          <Title {...texts} look="onAccent" />
          <View className="w-touch">
            <RefreshButton look="onAccent" />
          </View>
        </Column>
      </View>
      {search && <Column className="-mt-6">{search}</Column>}
    </View>
  );
}
