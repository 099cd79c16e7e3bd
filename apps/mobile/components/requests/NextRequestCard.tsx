import type { ListedRequest } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { dotted, showAmount } from '@/i18n/format';

interface NextRequestCardProps {
  label: string;
  request: ListedRequest;
  /** For a bar that does not scroll: only the title, or the number where the title is long. */
  compact?: boolean;
  onOpen: (id: string) => void;
}

/** The request that this person should take up next. */
export function NextRequestCard({ label, request, compact, onOpen }: NextRequestCardProps) {
  const { id, number, title, stage, total, requester } = request;
  const { stacked } = useLayout();
  return (
    <Touchable
      onPress={() => onOpen(id)}
      className={`flex-row items-center gap-3 rounded-card bg-tint px-4 ${compact ? 'py-2' : 'py-3'}`}
    >
      <View className="flex-1 gap-0.5">
        <Text strong variant="small" colour="ink">
          {label}
        </Text>
        <Text strong>{compact && title.length > (stacked ? 20 : 60) ? number : title}</Text>
        {!compact && (
          <SpaceBetween>
            <Note className="shrink">{dotted(t(`stage.${stage}`), requester.name)}</Note>
            <Text strong>{showAmount(total)}</Text>
          </SpaceBetween>
        )}
      </View>
      <Icon name="arrow-right" />
    </Touchable>
  );
}
