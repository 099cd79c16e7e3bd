import { MAX_FILES_PER_REQUEST, type FileItem, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form/Field';
import { Button, LinkButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Progress';
import { Section } from '@/components/ui/Section';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/theme';
import { dotted, showPercent } from '@/i18n/format';
import { Attach } from './Attach';
import { fileIcon, isPicture } from './file-kinds';
import { FileMenu } from './FileMenu';
import { usePickedPreview } from './FilePreview';
import { RemoveUpload, RetryUpload, showUploadFailure, type UploadProps } from './UploadRow';
import type { Uploads } from './uploads';

/** The files of a request that is being written: those it already has, and those picked since. */
export function FileChips({ uploads }: { uploads: Uploads }) {
  const { t } = useTranslation();
  const fileCount = uploads.count > 0 && t('files.countOf', { count: uploads.count, most: MAX_FILES_PER_REQUEST });
  return (
    <Section
      title={dotted(t('files.title'), fileCount)}
      aside={
        <Attach uploads={uploads}>
          {(open) => <LinkButton icon="paperclip" label={t('files.attach')} onPress={open} />}
        </Attach>
      }
    >
      <View className="flex-row flex-wrap items-start gap-2">
        {uploads.others.map((file) => (
          <FileChip key={file.id} file={file} />
        ))}
        {uploads.items.map((upload) => (
          <UploadChip key={upload.file.id} upload={upload} uploads={uploads} />
        ))}
        {uploads.count === 0 && <Note>{t('files.suggestion')}</Note>}
      </View>
      <FieldError message={uploads.problem} />
    </Section>
  );
}

function UploadChip(props: UploadProps) {
  const { t } = useTranslation();
  const { fill } = useTheme();
  const { file, progress, failure } = props.upload;
  const failed = failure !== undefined;
  const tone = failed ? 'red' : 'ink';
  const { open, preview } = usePickedPreview(file);
  const pictured = isPicture(file) && !failed && progress === undefined;
  const layout = `min-h-touch shrink flex-row items-center rounded-sheet ${pictured ? 'pl-1.5' : 'pl-3.5'}`;
  const leading = pictured ? (
    <View aria-hidden>
      <Image source={{ uri: file.uri }} style={styles.thumbnail} />
    </View>
  ) : (
    <Icon name={failed ? 'alert-circle-outline' : fileIcon(file).icon} size={18} colour={tone} />
  );
  const content = (
    <>
      {progress === undefined ? leading : <Spinner size={18} />}
      <View className="shrink py-1 pl-1.5 pr-1">
        <Text strong variant="small" colour={tone}>
          {dotted(file.name, progress !== undefined && showPercent(progress))}
        </Text>
        {failed && (
          <Text role="alert" variant="caption" colour="red">
            {showUploadFailure(failure)}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View className="max-w-full flex-row items-center rounded-sheet" style={{ backgroundColor: fill(tone) }}>
      {open ? (
        <Touchable aria-label={t('files.previewNamed', { name: file.name })} onPress={open} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {failed && <RetryUpload {...props} />}
      <RemoveUpload {...props} />
      {preview}
    </View>
  );
}

function FileChip({ file }: { file: FileItem }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small look="tint" icon={fileIcon(file).icon} label={file.name} onPress={() => setOpen(true)} />
      {open && <FileMenu file={file} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The files that belong to one offer, delivery, return or invoice, or with null to none. */
export function FilesOf({ request, itemId }: { request: Pick<RequestDetail, 'files'>; itemId: string | null }) {
  const files = request.files.filter(({ attachedTo }) => attachedTo === itemId);
  if (files.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 pb-1">
      {files.map((file) => (
        <FileChip key={file.id} file={file} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 32, height: 32, borderRadius: 16 } });
