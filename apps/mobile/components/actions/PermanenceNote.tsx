import { t } from 'i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Text';

export function PermanenceNote() {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="lock-outline" size={16} colour="muted" />
      <Note className="flex-1">{t('comment.permanent')}</Note>
    </View>
  );
}
