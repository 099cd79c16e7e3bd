import { CRITERIA, type Criterion } from '@countersign/core';
import { t } from 'i18next';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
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

interface ScoresProps {
  form: UseFormReturn<Record<Criterion, number> & { comment: string }>;
}

/** Sets every score at once. It shows a score for as long as all four agree. */
export function AllStars({ form }: ScoresProps) {
  const [first, ...others] = useWatch({ control: form.control, name: CRITERIA });
  const value = others.every((score) => score === first) ? first : 0;
  function setAll(score: number) {
    for (const criterion of CRITERIA) form.setValue(criterion, score, { shouldDirty: true });
    form.clearErrors(CRITERIA);
  }
  const note = value ? showScore(value) : t('evaluation.allFourHint');
  return <StarRow label={t('evaluation.allFour')} note={note} value={value} onChange={setAll} />;
}

export function Stars({ form: { control }, criterion }: ScoresProps & { criterion: Criterion }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: criterion });
  const label = t(`evaluation.criteria.${criterion}`);
  return <StarRow label={label} note={showScore(value)} value={value} error={error?.message} onChange={onChange} />;
}

interface StarRowProps {
  label: string;
  note: string;
  value: number;
  error?: string;
  onChange: (score: number) => void;
}

function StarRow({ label, note, value, error, onChange }: StarRowProps) {
  const { stacked } = useLayout();
  return (
    <View className="py-2.5">
      <View className="flex-row flex-wrap items-center justify-between">
        <View className={stacked ? 'w-full' : 'min-w-[116px]'}>
          <Text strong>{label}</Text>
          <Note>{note}</Note>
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
      <FieldError message={error} />
    </View>
  );
}
