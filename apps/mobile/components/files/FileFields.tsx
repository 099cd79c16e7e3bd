import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, FieldLabel } from '@/components/form/Field';
import { AddTile } from '@/components/ui/AddTile';
import { LinkButton } from '@/components/ui/Button';
import { SideBySide } from '@/components/ui/Section';
import { Attach, useFileSources } from './Attach';
import { UploadsCard } from './UploadRow';
import type { Uploads } from './uploads';

interface FileFieldProps extends PropsWithChildren {
  label: string;
  uploads: Uploads;
}

function PickedFiles({ label, uploads, children }: FileFieldProps) {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <UploadsCard uploads={uploads} />
      {children}
      <FieldError message={uploads.problem} />
    </View>
  );
}

export function FileField({ prompt, children, ...props }: FileFieldProps & { prompt: string }) {
  const { t } = useTranslation();
  return (
    <PickedFiles {...props}>
      {children}
      <Attach uploads={props.uploads}>
        {(open) =>
          props.uploads.items.length > 0 ? (
            <View className="-mb-3 items-start px-1">
              <LinkButton icon="paperclip" label={t('files.attachAnother')} onPress={open} />
            </View>
          ) : (
            <AddTile icon="paperclip" label={prompt} onPress={open} />
          )
        }
      </Attach>
    </PickedFiles>
  );
}

/** At goods-in the camera is one tap away. */
export function PhotoField(props: FileFieldProps) {
  const { t } = useTranslation();
  const { camera, photos, documents, viewfinder } = useFileSources(props.uploads);
  return (
    <PickedFiles {...props}>
      <SideBySide>
        <AddTile icon="camera-outline" label={t('files.takePhoto')} onPress={() => void camera()} />
        <AddTile icon="image-outline" label={t('files.photos')} onPress={() => void photos()} />
        <AddTile icon="paperclip" label={t('files.pick')} onPress={() => void documents()} />
      </SideBySide>
      {viewfinder}
    </PickedFiles>
  );
}
