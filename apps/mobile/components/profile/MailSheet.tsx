import { MAIL_TIMINGS, type MailChoice } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { Skeleton, SkeletonShapes } from '@/components/Skeleton/SkeletonShapes';
import { Segmented } from '@/components/ui/Choices';
import { Loaded } from '@/components/ui/Loaded';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useChooseMail, useMailChoice } from '@/queries/notifications';

export function MailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const stored = useMailChoice();
  const choose = useChooseMail();
  const [picked, setPicked] = useState<MailChoice['timing']>();
  const submission = useAttempt(async () => {
    if (picked) await choose({ timing: picked });
    onClose();
  });
  return (
    <FormSheet
      title={t('mail.title')}
      text={t('mail.text', { email })}
      titleIcon={{ icon: 'email-outline', tone: 'ink' }}
      submit={{ label: t('mail.save'), submission, availability: { enabled: stored.data !== undefined } }}
      edited={picked !== undefined && picked !== stored.data?.timing}
      onClose={onClose}
    >
      <Loaded
        query={stored}
        skeleton={
          <Skeleton>
            <SkeletonShapes shapes={[[0, 0, '100%', 48]]} />
          </Skeleton>
        }
      >
        {({ timing }) => (
          <>
            <Segmented
              label={t('mail.title')}
              options={MAIL_TIMINGS}
              nameOf={(option) => t(`mail.timings.${option}`)}
              value={picked ?? timing}
              onChange={setPicked}
            />
            <Note className="px-1">{t(`mail.effects.${picked ?? timing}`)}</Note>
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
