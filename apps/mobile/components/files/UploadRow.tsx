import { hasStatus, isWorthRetrying } from '@countersign/client';
import { RADII } from '@countersign/design';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { dotted, showPercent, showSize } from '@/i18n/format';
import { messageOf } from '@/queries/failures';
import { fileIcon, isPicture } from './file-kinds';
import { usePickedPreview } from './FilePreview';
import type { Upload, Uploads } from './uploads';

export interface UploadProps {
  upload: Upload;
  uploads: Uploads;
}

/** "Upload failed", with the server's reason if it gave one. */
export function showUploadFailure(failure: unknown): string {
  return dotted(t('files.failed'), (hasStatus(failure, 429) || !isWorthRetrying(failure)) && messageOf(failure));
}

export function RemoveUpload({ upload: { file }, uploads }: UploadProps) {
  const { t } = useTranslation();
  return (
    <IconButton icon="close" label={t('files.remove', { name: file.name })} onPress={() => uploads.remove(file)} />
  );
}

export function RetryUpload({ upload: { file }, uploads }: UploadProps) {
  const { t } = useTranslation();
  return (
    <LinkButton
      icon="refresh"
      label={t('common.retry')}
      spokenLabel={t('files.retry', { name: file.name })}
      onPress={() => uploads.retry(file)}
    />
  );
}

export function UploadRow(props: UploadProps) {
  const { file, progress, failure } = props.upload;
  const { stacked } = useLayout();
  const failed = failure !== undefined;
  const picture = isPicture(file) && !failed;
  const { open, preview } = usePickedPreview(file);
  return (
    <>
      <Row
        title={file.name}
        onPress={open}
        note={!failed && progress === undefined ? showSize(file.sizeBytes) : undefined}
        leading={
          !stacked &&
          (picture ? (
            <View aria-hidden>
              <Image source={{ uri: file.uri }} style={styles.thumbnail} />
            </View>
          ) : (
            <IconTile square {...(failed ? { icon: 'alert-circle-outline', tone: 'red' } : fileIcon(file))} />
          ))
        }
        control={
          <View className="-mr-2.5 flex-row items-center">
            {failed && <RetryUpload {...props} />}
            <RemoveUpload {...props} />
          </View>
        }
      >
        {failed && (
          <Note role="alert" colour="red">
            {showUploadFailure(failure)}
          </Note>
        )}
        {progress !== undefined && (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <ProgressBar label={file.name} share={progress} />
            </View>
            <Note>{showPercent(progress)}</Note>
          </View>
        )}
      </Row>
      {preview}
    </>
  );
}

export function UploadsCard({ uploads }: { uploads: Uploads }) {
  if (uploads.items.length === 0) return null;
  return (
    <RowsCard>
      {uploads.items.map((upload) => (
        <UploadRow key={upload.file.id} upload={upload} uploads={uploads} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: RADII.banner } });
