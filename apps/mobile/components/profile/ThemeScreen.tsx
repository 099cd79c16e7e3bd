import { STAGES } from '@countersign/core';
import { ACCENT_NAMES, palette, TEXT_SIZES, TOUCH_AREA, type Accent, type ColourMode } from '@countersign/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestCard } from '@/components/requests/RequestCard';
import { Badges, StageBadge, StatusBadge } from '@/components/ui/Badge';
import { Segmented } from '@/components/ui/Choices';
import { Gradient } from '@/components/ui/Gradient';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Body, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { usePreferences } from '@/context/theme';
import { useRequests } from '@/queries/requests';
import { THEME_MODES, type Preferences } from '@/theme/preferences';

export function ThemeScreen() {
  const { t } = useTranslation();
  const { preferences, prefer } = usePreferences();
  const { stacked } = useLayout();
  return (
    <Screen>
      <Header title={t('theme.title')} subtitle={t('theme.atOnce')} />
      <Body>
        <Section title={t('theme.mode')}>
          <View role="radiogroup" aria-label={t('theme.mode')} className={`gap-2 ${stacked ? '' : 'flex-row'}`}>
            {THEME_MODES.map((themeMode) => (
              <ModeCard
                key={themeMode}
                mode={themeMode}
                on={themeMode === preferences.themeMode}
                onPress={() => prefer({ themeMode })}
              />
            ))}
          </View>
        </Section>
        <Section title={t('theme.accent')}>
          <View role="radiogroup" aria-label={t('theme.accent')} className="flex-row flex-wrap gap-y-2">
            {ACCENT_NAMES.map((accent) => (
              <Swatch
                key={accent}
                accent={accent}
                on={accent === preferences.accent}
                onPress={() => prefer({ accent })}
              />
            ))}
          </View>
        </Section>
        <Section title={t('theme.textSize')}>
          <Segmented
            label={t('theme.textSize')}
            options={TEXT_SIZES}
            nameOf={(size) => t(`theme.sizes.${size}`)}
            value={preferences.textSize}
            onChange={(textSize) => prefer({ textSize })}
          />
        </Section>
        <Preview />
      </Body>
    </Screen>
  );
}

interface ChoiceProps {
  on: boolean;
  onPress: () => void;
}

function ModeCard({ mode, on, onPress }: ChoiceProps & { mode: Preferences['themeMode'] }) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  const halves: ColourMode[] = mode === 'system' ? ['light', 'dark'] : [mode];
  return (
    <Touchable
      role="radio"
      aria-checked={on}
      onPress={onPress}
      className={`items-center gap-2 rounded-card border-2 p-2 ${stacked ? 'flex-row' : 'flex-1'} ${on ? 'border-ink bg-tint' : 'border-line bg-card'}`}
    >
      <View className={`overflow-hidden rounded-lg border border-line ${stacked ? 'w-20' : 'w-full'}`}>
        <View className="h-4">
          <Gradient />
        </View>
        <View className="flex-row">
          {halves.map((half) => {
            const { page, line } = palette(half);
            return (
              <View key={half} className="flex-1 gap-1.5 p-1.5" style={{ backgroundColor: page }}>
                <View className="h-4 rounded" style={{ backgroundColor: line }} />
                {!stacked && <View className="h-4 rounded" style={{ backgroundColor: line }} />}
              </View>
            );
          })}
        </View>
      </View>
      <View className="max-w-full flex-row items-center gap-1">
        {on && (stacked || mode !== 'system') && <Icon name="check-circle" size={16} />}
        <Text strong variant="small" colour={on ? 'ink' : 'text'} className="shrink text-center">
          {t(`theme.modes.${mode}`)}
        </Text>
      </View>
    </Touchable>
  );
}

function Swatch({ accent, on, onPress }: ChoiceProps & { accent: Accent }) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={on}
      onPress={onPress}
      ripple="none"
      className={`items-center gap-1 rounded-banner ${stacked ? 'w-1/3' : 'flex-1'}`}
    >
      <View className={`rounded-full border-2 p-0.5 ${on ? 'border-ink' : 'border-transparent'}`}>
        <View className="h-touch w-touch items-center justify-center">
          <Gradient accent={accent} radius={TOUCH_AREA / 2} />
          {on && <Icon name="check" size={24} colour="white" />}
        </View>
      </View>
      <Text variant="caption" strong={on} colour={on ? 'text' : 'muted'}>
        {t(`theme.accents.${accent}`)}
      </Text>
    </Touchable>
  );
}

function Preview() {
  const { t } = useTranslation();
  const latest = useRequests({}).data?.[0];
  return (
    <Section title={t('theme.preview')}>
      {latest && <RequestCard request={latest} />}
      <Badges>
        {STAGES.map((stage) => (
          <StageBadge key={stage} stage={stage} />
        ))}
        <StatusBadge status="rejected" />
      </Badges>
    </Section>
  );
}
