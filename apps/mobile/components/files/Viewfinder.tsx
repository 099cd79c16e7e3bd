import { t } from 'i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Touchable } from '@/components/ui/Touchable';
import type { OpenCamera } from '@/device/types';

export function Viewfinder({ picture, ready, shoot, close }: OpenCamera) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={t('files.takePhoto')} onClose={close}>
      <View className="flex-1 justify-between bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        {picture}
        <View className="items-start p-4">
          <IconButton icon="close" label={t('common.close')} look="onAccent" onPress={close} />
        </View>
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!ready}
          onPress={shoot}
          ripple="none"
          className="mb-8 self-center rounded-full border-4 border-white p-1"
        >
          <View className="h-16 w-16 rounded-full bg-white" />
        </Touchable>
      </View>
    </Overlay>
  );
}
