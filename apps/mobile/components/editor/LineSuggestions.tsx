import type { LineSuggestion } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Divided, Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { dotted, showAmount, showDate } from '@/i18n/format';
import { useLineSuggestions } from '@/queries/suggestions';

export function LineSuggestions({ typed, onPick }: { typed: string; onPick: (suggestion: LineSuggestion) => void }) {
  const suggestions = useLineSuggestions(typed);
  if (suggestions.length === 0) return null;
  return (
    <Panel>
      <View role="group" aria-label={t('line.earlier')} className="pt-2.5">
        <Note strong variant="caption" colour="ink">
          {t('line.earlier')}
        </Note>
        <Divided>
          {suggestions.map((suggestion) => {
            const { description, unit, unitPrice, agreed, supplier, requestedAt } = suggestion;
            return (
              <Row
                key={`${description}\n${unit}`}
                title={description}
                note={dotted(unit, supplier?.name, showDate(requestedAt), !agreed && t('detail.estimated'))}
                value={showAmount(unitPrice)}
                onPress={() => onPick(suggestion)}
              />
            );
          })}
        </Divided>
      </View>
    </Panel>
  );
}
