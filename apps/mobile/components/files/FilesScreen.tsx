import { onlyAudits, type ListedFile } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { FieldError } from '@/components/form/Field';
import { useAppNavigation } from '@/components/routes';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { Banner } from '@/components/ui/Banner';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { BandHeader } from '@/components/ui/Header';
import { FloatingButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/Loaded';
import { Chevron, Row } from '@/components/ui/Row';
import { Column, Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { useFiles } from '@/queries/files';
import { SourceSheet } from './Attach';
import { FileRow } from './FileRow';
import { UploadsCard } from './UploadRow';
import { useUploads } from './uploads';

export function FilesScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const [q, setQ] = useState('');
  const [choosing, setChoosing] = useState(false);
  const files = useFiles(q);
  const uploads = useUploads({ atOnce: true });
  const upload = {
    icon: 'tray-arrow-up',
    label: t('files.upload'),
    disabled: !online,
    onPress: () => setChoosing(true),
  } as const;
  const mayUpload = !onlyAudits(useUser());
  const nothingYet = !q && files.data?.length === 0;

  return (
    <Screen onAccent>
      <BandHeader
        withBack
        title={t('files.title')}
        search={<SearchPill hint={t('files.search')} value={q} onSearch={setQ} />}
      />
      <LastUpdatedBanner query={files} />
      {/* Outside the list, so that it is seen however far that is scrolled. */}
      <View className="max-h-[40%]">
        <ScrollView>
          <Column className={uploads.items.length > 0 || uploads.problem ? 'gap-2 py-2' : ''}>
            <FieldError message={uploads.problem} />
            <UploadsCard uploads={uploads} />
          </Column>
        </ScrollView>
      </View>
      <PagedList
        query={files}
        skeleton={<RowsSkeleton />}
        empty={
          q ? (
            <NoMatches onClear={() => setQ('')} />
          ) : (
            <EmptyState
              icon="paperclip"
              title={t('files.empty')}
              text={t('files.emptyText')}
              action={mayUpload ? upload : undefined}
            />
          )
        }
      >
        {(file, { before, after }) => (
          <GroupedFile
            file={file}
            first={before?.requestId !== file.requestId}
            last={after?.requestId !== file.requestId}
          />
        )}
      </PagedList>
      {mayUpload && !nothingYet && <FloatingButton {...upload} />}
      {choosing && (
        <SourceSheet title={t('files.uploadTitle')} uploads={uploads} onClose={() => setChoosing(false)}>
          <Banner tone="ink" icon="lock-outline">
            {t('files.privateNote')}
          </Banner>
        </SourceSheet>
      )}
    </Screen>
  );
}

/** Each row draws its own part of its group's card, so the list stays a flat one. */
function GroupedFile({ file, first, last }: { file: ListedFile; first: boolean; last: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { request } = file;
  const group = request
    ? {
        title: request.title,
        note: request.number,
        trailing: <Chevron />,
        onPress: () => navigation.navigate('RequestDetail', { id: request.id }),
      }
    : { title: t('files.private'), note: t('files.onlyYou') };
  return (
    <>
      {first && <Row colour="ink" {...group} />}
      <View
        className={`border-x border-line bg-card px-3.5 ${first ? 'rounded-t-card border-t' : ''} ${last ? 'mb-2 rounded-b-card border-b' : ''}`}
      >
        {!first && <Divider bold />}
        <FileRow file={file} />
      </View>
    </>
  );
}
