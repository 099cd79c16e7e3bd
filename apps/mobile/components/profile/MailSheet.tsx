import { MAIL_TIMINGS, type MailChoice } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/components/form/checked-form';
import { FormSheet } from '@/components/form/FormSheet';
import { Bones, Skeleton } from '@/components/Skeleton/Bones';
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
      mark={{ icon: 'email-outline', tone: 'ink' }}
      submit={{ label: t('mail.save'), submission, permit: { enabled: stored.data !== undefined } }}
      edited={picked !== undefined && picked !== stored.data?.timing}
      onClose={onClose}
    >
      <Loaded
        query={stored}
        skeleton={
          <Skeleton>
            <Bones bones={[[0, 0, '100%', 48]]} />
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
