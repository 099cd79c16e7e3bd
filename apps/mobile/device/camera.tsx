import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Touchable } from '@/components/ui/Touchable';
import type { CameraAccess, Photo } from './types';

interface Shot {
  resolve: (photo: Photo | null) => void;
  reject: (failure: Error) => void;
}

export function useCamera(): CameraAccess {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [shot, setShot] = useState<Shot>();

  async function takePhoto() {
    const { granted } = await requestPermission();
    if (!granted) throw new Error(t('camera.denied'));
    return new Promise<Photo | null>((resolve, reject) => setShot({ resolve, reject })).finally(() =>
      setShot(undefined),
    );
  }

  return { takePhoto, viewfinder: shot && <Viewfinder {...shot} /> };
}

function Viewfinder({ resolve, reject }: Shot) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const fail = () => reject(new Error(t('camera.failed')));

  function shoot() {
    setReady(false);
    camera.current?.takePictureAsync().then(resolve, fail);
  }

  return (
    <Overlay label={t('files.takePhoto')} onClose={() => resolve(null)}>
      <View
        className="flex-1 justify-between bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={fail}
        />
        <View className="items-start p-4">
          <IconButton icon="close" label={t('common.close')} look="onAccent" onPress={() => resolve(null)} />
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
