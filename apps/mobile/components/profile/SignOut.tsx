import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Choices';
import { Note } from '@/components/ui/Text';
import { useAccount } from '@/context/account';
import { useDraftCount, useRemoveDrafts } from '@/queries/drafts';

/** Asks first only if there are drafts to leave behind. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const drafts = useDraftCount();
  const [asking, setAsking] = useState(false);
  const label = t('profile.signOut');
  const { run, busy } = useAttempt(async () => ((await drafts.refetch()).data ? setAsking(true) : signOut()));
  return (
    <>
      <Button look="danger" icon="logout" label={label} busy={busy} onPress={run} />
      {asking && <SignOutSheet title={t('signOut.title')} label={label} onClose={() => setAsking(false)} />}
    </>
  );
}

interface SignOutSheetProps {
  title: string;
  text?: string;
  label: string;
  onClose: () => void;
}

export function SignOutSheet({ label, ...sheet }: SignOutSheetProps) {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const { data: count = 0 } = useDraftCount();
  const removeDrafts = useRemoveDrafts();
  const [removing, setRemoving] = useState(false);
  const submission = useAttempt(async () => {
    if (removing) await removeDrafts();
    await signOut();
  });
  return (
    <FormSheet
      {...sheet}
      titleIcon={{ icon: 'logout', tone: 'red' }}
      submit={{ label, submission, local: true, look: 'destructive' }}
    >
      {count > 0 && (
        <View className="gap-2">
          <Checkbox label={t('signOut.removeDrafts', { count })} on={removing} onPress={() => setRemoving(!removing)} />
          <Note>{removing ? t('signOut.draftsGo') : t('signOut.draftsStay')}</Note>
        </View>
      )}
    </FormSheet>
  );
}
