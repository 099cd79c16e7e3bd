import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button, LinkButton } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Backdrop } from '@/components/ui/Gradient';
import { IconTile } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Heading, Note, Text } from '@/components/ui/Text';
import { useAccount } from '@/context/account';
import { useLayout } from '@/context/layout';
import { fixedServerAddress } from '@/device/fixed-server';
import { KeyboardAwareScrollView } from '@/device/keyboard';
import { useInstallation } from '@/queries/company';
import { messageOf } from '@/queries/failures';

/** `proposed` is a server's address that came with a link, which the person has yet to confirm. */
export function SignInScreen({ proposed }: { proposed: string | null }) {
  const { t } = useTranslation();
  const { serverUrl } = useAccount();
  const { roomy } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const changeable = fixedServerAddress() === null;
  const [changing, setChanging] = useState(changeable && proposed !== null && proposed !== serverUrl);

  return (
    <View role="main" className="flex-1 bg-end">
      <StatusBar style="light" />
      {roomy && <Backdrop />}
      <KeyboardAwareScrollView
        bottomOffset={120}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
      >
        <View
          className={`items-center justify-center gap-1 px-4 pb-14 ${roomy ? '' : 'grow'}`}
          style={{ paddingTop: top + 40 }}
        >
          {!roomy && <Backdrop />}
          <Logo size={104} />
          <Heading
            level={1}
            colour="white"
            className="mt-3"
            allowFontScaling={false}
            style={{ fontSize: 34, lineHeight: 42 }}
          >
            {t('common.product')}
          </Heading>
          <Text colour="white" className="text-center">
            {t('signIn.tagline')}
          </Text>
        </View>
        <View
          className={`-mt-6 w-full gap-5 self-center bg-card px-7 pt-10 ${roomy ? 'mb-10 max-w-md rounded-sheet' : 'rounded-t-sheet'}`}
          style={{ paddingBottom: bottom + 40 }}
        >
          {serverUrl === null || changing ? (
            <ServerForm address={proposed ?? serverUrl ?? ''} onChosen={() => setChanging(false)} />
          ) : (
            <CompanySignIn serverUrl={serverUrl} onChange={changeable ? () => setChanging(true) : undefined} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function Intro({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-2">
      <Heading variant="title" className="text-center">
        {title}
      </Heading>
      <Text colour="muted" className="text-center">
        {text}
      </Text>
    </View>
  );
}

function CompanySignIn({ serverUrl, onChange }: { serverUrl: string; onChange?: () => void }) {
  const { t } = useTranslation();
  const { signIn, signingIn, failure, expired, signOutUnconfirmed } = useAccount();
  const company = useInstallation(serverUrl).data?.company;
  return (
    <>
      <Intro title={t('signIn.title')} text={t('signIn.text')} />
      <Panel>
        <Row
          leading={<IconTile icon="domain" tone="ink" background="card" />}
          title={company ?? t('signIn.yourCompany')}
          note={new URL(serverUrl).host}
          control={onChange && <LinkButton label={t('server.change')} onPress={onChange} />}
        />
      </Panel>
      {expired && (
        <Banner urgent tone="grey" icon="logout">
          {t('signIn.expired')}
        </Banner>
      )}
      {signOutUnconfirmed && (
        <Banner urgent tone="grey" icon="logout">
          {t('signOut.unconfirmed')}
        </Banner>
      )}
      <FailureBanner failure={failure} />
      <Button
        label={failure ? t('common.retry') : t('signIn.button')}
        icon={failure ? 'refresh' : 'login'}
        busy={signingIn}
        onPress={signIn}
      />
      <Note className="mt-2 text-center">{t('signIn.noAccount')}</Note>
    </>
  );
}

const Address = z.object({ address: z.string() });

function ServerForm({ address, onChosen }: { address: string; onChosen: () => void }) {
  const { t } = useTranslation();
  const { chooseServer } = useAccount();
  const form = useValidatedForm({ start: { address }, schema: Address });
  const { run, busy } = useSubmission(form, (typed) =>
    chooseServer(typed.address).then(onChosen, (failure: unknown) =>
      form.setError('address', { message: messageOf(failure) }),
    ),
  );
  return (
    <>
      <Intro title={t('server.title')} text={t('server.text')} />
      <TextField
        form={form}
        name="address"
        label={t('server.address')}
        placeholder={t('server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={run}
      />
      <Button label={t('server.connect')} icon="arrow-right" busy={busy} onPress={run} />
    </>
  );
}
