import { launchCameraAsync } from 'expo-image-picker';
import type { CameraAccess } from './types';

/** A phone's browser opens its camera app for this, and needs no permission. */
export function useCamera(): CameraAccess {
  return {
    takePhoto: async () => (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0] ?? null,
  };
}
