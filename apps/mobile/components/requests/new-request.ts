import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/routes';
import { useUser } from '@/context/account';

/** The "New request" button, for people who may raise one. */
export function useNewRequest() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayRequest = useUser().roles.includes('requester');
  return (
    mayRequest && ({ label: t('editor.new'), icon: 'plus', onPress: () => navigation.navigate('NewRequest') } as const)
  );
}
