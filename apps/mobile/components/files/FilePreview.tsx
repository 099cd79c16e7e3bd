import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Heading } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { PdfViewer } from '@/device/PdfViewer';
import { transfers } from '@/device/transfers';
import type { LocalFile, NamedFile } from '@/device/types';
import { messageOf } from '@/queries/failures';
import { isPicture, isShownInApp } from './file-kinds';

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

/** For a file that is picked and not sent yet. `open` is undefined where this device cannot show it. */
export function usePickedPreview(file: LocalFile) {
  const toast = useToast();
  const [shown, setShown] = useState(false);
  const { openPicked } = transfers;
  const openOutside =
    openPicked && (() => void openPicked(file).catch((failure: unknown) => toast(messageOf(failure))));
  return {
    open: isShownInApp(file) ? () => setShown(true) : openOutside,
    preview: shown && <FilePreview file={file} uri={file.uri} onClose={() => setShown(false)} />,
  };
}
