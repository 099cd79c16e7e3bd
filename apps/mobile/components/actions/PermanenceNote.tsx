import { t } from 'i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Text';

export function PermanenceNote({ text = t('comment.permanent') }: { text?: string }) {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="lock-outline" size={16} colour="muted" />
      <Note className="flex-1">{text}</Note>
    </View>
  );
}
