import { LANGUAGE_NAMES, LANGUAGES } from '@countersign/messages';
import { t } from 'i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n';
import { useChooseLanguage } from '@/queries/people';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const shown = useLanguage();
  const { mutate: choose, variables: chosen, isPending, error } = useChooseLanguage();
  return (
    <Sheet
      title={t('profile.language')}
      text={t('profile.languageText')}
      titleIcon={{ icon: 'translate', tone: 'ink' }}
      footer={
        <>
          <FailureBanner failure={error} onRetry={() => chosen && choose(chosen)} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('profile.language')} className="gap-2">
        {LANGUAGES.map((language) => {
          const on = language === shown;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-checked={on}
              onPress={() => !isPending && choose(language)}
              className={`min-h-12 flex-row items-center gap-2 rounded-card border-2 px-4 ${on ? 'border-ink bg-tint' : 'border-line bg-card'}`}
            >
              <Text strong={on} colour={on ? 'ink' : 'text'} accessibilityLanguage={language} className="flex-1">
                {LANGUAGE_NAMES[language]}
              </Text>
              {isPending && language === chosen ? <Spinner /> : on && <Icon name="check-circle" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
