import { field, type LineView } from '@countersign/core';
import { t } from 'i18next';
import { Linking, View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';

/** Names the site that it leads to, and opens it outside the app. Nothing but a web page is ever opened. */
export function LineLink({ line }: { line: LineView }) {
  const toast = useToast();
  const link = field.link.safeParse(line.link).data;
  if (!link) return null;
  const site = new URL(link).hostname.replace(/^www\./, '');
  return (
    <View className="-mb-2.5 items-start">
      <LinkButton
        underlined
        icon="web"
        label={site}
        spokenLabel={t('line.openLink', { site, item: line.description })}
        onPress={() => void Linking.openURL(link).catch(() => toast(t('line.linkNotOpened')))}
      />
    </View>
  );
}
