import type { Criterion } from '@countersign/core';
import { t } from 'i18next';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { dotted } from '@/i18n/format';

export const SCORES = [1, 2, 3, 4, 5] as const;

/** "4 · Good". */
export function showScore(value: number): string {
  const score = SCORES.find((candidate) => candidate === value);
  return score ? dotted(String(score), t(`evaluation.scores.${score}`)) : t('evaluation.unscored');
}

export function Stars({
  form: { control },
  criterion,
}: {
  form: UseFormReturn<Record<Criterion, number> & { comment: string }>;
  criterion: Criterion;
}) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: criterion });
  const { stacked } = useLayout();
  const label = t(`evaluation.criteria.${criterion}`);
  return (
    <View className="py-2.5">
      <View className="flex-row flex-wrap items-center justify-between">
        <View className={stacked ? 'w-full' : 'min-w-[116px]'}>
          <Text strong>{label}</Text>
          <Note>{showScore(value)}</Note>
        </View>
        <View role="radiogroup" aria-label={label} className="-mx-2 flex-row">
          {SCORES.map((score) => (
            <Touchable
              key={score}
              role="radio"
              aria-checked={score === value}
              aria-label={t('evaluation.stars', { count: score })}
              onPress={() => onChange(score)}
              className="h-touch w-touch items-center justify-center rounded-full"
            >
              <Icon
                name={score <= value ? 'star' : 'star-outline'}
                size={30}
                colour={score <= value ? 'ink' : 'outline'}
              />
            </Touchable>
          ))}
        </View>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
