import { addDays, dayIn, daysBetween, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/components/routes';
import { useToast } from '@/components/ui/Toast';
import { useToday, useUser } from '@/context/account';
import { randomId } from '@/device/random';
import { draftValuesOf, useWriteDraft } from '@/queries/drafts';

const useMayRequest = () => useUser().roles.includes('requester');

/** The "New request" button, for people who may raise one. */
export function useNewRequest() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayRequest = useMayRequest();
  return (
    mayRequest && ({ label: t('editor.new'), icon: 'plus', onPress: () => navigation.navigate('NewRequest') } as const)
  );
}

/** Opens a draft that copies a request, needed as many days ahead as that one was. */
export function useOrderAgain(request: RequestDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const { timeZone } = useUser().company;
  const writeDraft = useWriteDraft();

  function start() {
    const daysAhead = daysBetween(dayIn(timeZone, Date.parse(request.createdAt)), request.neededBy);
    const values = { ...draftValuesOf(request), neededBy: addDays(today, Math.max(0, daysAhead)) };
    const draft = randomId();
    writeDraft(draft, { values, files: [] }).then(
      () => navigation.navigate('NewRequest', { draft }),
      () => toast(t('drafts.notSaved')),
    );
  }
  return useMayRequest() && start;
}
