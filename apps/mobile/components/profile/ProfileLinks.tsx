import { workingRoles } from '@countersign/core';
import { LANGUAGE_NAMES } from '@countersign/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/components/routes';
import type { IconName } from '@/components/ui/icon-set';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Chevron } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { usePreferences } from '@/context/theme';
import { useLanguage } from '@/i18n';
import { dotted } from '@/i18n/format';
import { useMailChoice } from '@/queries/notifications';
import { useSessions } from '@/queries/sessions';
import { AwaySheet } from './AwaySheet';
import { LanguageSheet } from './LanguageSheet';
import { MailSheet } from './MailSheet';

export function ProfileLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const hasWork = workingRoles(user).length > 0 || user.isReviewer;
  const { themeMode, accent } = usePreferences().preferences;
  const sessions = useSessions().data;
  const mail = useMailChoice().data;
  const language = useLanguage();
  const [sheet, setSheet] = useState<'away' | 'language' | 'mail'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Menu>
        {user.roles.includes('receiver') && (
          <Link icon="truck-outline" label={t('goodsIn.title')} onPress={() => navigation.navigate('GoodsIn')} />
        )}
        <Link icon="folder-outline" label={t('files.title')} onPress={() => navigation.navigate('Files')} />
        <Link
          icon="devices"
          label={t('sessions.title')}
          note={sessions && t('profile.activeSessions', { count: sessions.length })}
          onPress={() => navigation.navigate('Sessions')}
        />
        <Link
          icon="palette-outline"
          label={t('theme.title')}
          note={dotted(t(`theme.modes.${themeMode}`), t(`theme.accents.${accent}`))}
          onPress={() => navigation.navigate('Theme')}
        />
        <Link
          icon="translate"
          label={t('profile.language')}
          note={LANGUAGE_NAMES[language]}
          onPress={() => setSheet('language')}
        />
        <Link
          icon="store-outline"
          label={t('company.title')}
          note={t('profile.viewOnly')}
          onPress={() => navigation.navigate('Company')}
        />
        <Link
          icon="email-outline"
          label={t('mail.title')}
          note={mail && t(`mail.timings.${mail.timing}`)}
          onPress={() => setSheet('mail')}
        />
        {hasWork && (
          <Link icon="beach" label={t('away.title')} note={t('away.prompt')} onPress={() => setSheet('away')} />
        )}
      </Menu>
      {sheet === 'away' && <AwaySheet onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'mail' && <MailSheet onClose={close} />}
    </>
  );
}

function Link({ note, ...link }: { icon: IconName; label: string; note?: string; onPress: () => void }) {
  const { stacked } = useLayout();
  return (
    <MenuItem
      {...link}
      note={stacked ? note : undefined}
      trailing={
        <>
          {!stacked && <Note>{note}</Note>}
          <Chevron />
        </>
      }
    />
  );
}
