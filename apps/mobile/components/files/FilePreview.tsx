import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Heading } from '@/components/ui/Text';
import { PdfViewer } from '@/device/PdfViewer';
import type { NamedFile } from '@/device/types';
import { isPicture } from './file-kinds';

export function FilePreview({ file, uri, onClose }: { file: NamedFile; uri: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={file.name} onClose={onClose}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-3 px-4 py-2.5">
          <Heading className="flex-1">{file.name}</Heading>
          <IconButton icon="close" look="grey" label={t('common.close')} onPress={onClose} />
        </View>
        {isPicture(file) ? (
          <Image aria-label={file.name} source={{ uri }} resizeMode="contain" className="flex-1 bg-field" />
        ) : (
          PdfViewer && <PdfViewer uri={uri} name={file.name} />
        )}
      </View>
    </Overlay>
  );
}
