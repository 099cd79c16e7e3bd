import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const PAUSE_MS = 200;

interface SearchPillProps {
  /** What can be searched for. */
  hint: string;
  value: string;
  /** Called once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchPill({ hint, value, onSearch }: SearchPillProps) {
  const { colours, inputFont, shadows } = useTheme();
  const [typed, setTyped] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  const [focused, setFocused] = useState(false);

  if (value !== lastValue) {
    setLastValue(value);
    if (!focused) setTyped(value);
  }

  const search = useEffectEvent(() => {
    if (typed.trim() !== value) onSearch(typed.trim());
  });
  useEffect(() => {
    const timer = setTimeout(() => search(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <View
      className={`min-h-12 flex-row items-center rounded-full border-2 bg-tint pr-1 ${focused ? 'border-ink' : 'border-tint'}`}
      style={shadows.card}
    >
      <TextInput
        role="searchbox"
        aria-label={t('common.searchBy', { hint })}
        placeholder={hint}
        placeholderTextColor={colours.ink}
        value={typed}
        onChangeText={setTyped}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={200}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-touch min-w-0 flex-1 pl-4"
        style={inputFont}
      />
      {typed ? (
        <IconButton icon="close" look="tint" label={t('common.clearSearch')} onPress={() => setTyped('')} />
      ) : (
        <View className="w-touch items-center">
          <Icon name="magnify" size={24} />
        </View>
      )}
    </View>
  );
}
