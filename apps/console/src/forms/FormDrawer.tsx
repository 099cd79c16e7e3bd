import { ActionIcon, Box, Button, Drawer, Group, Text } from '@mantine/core';
import { useModals } from '@mantine/modals';
import { mdiCheck, mdiClose } from '@mdi/js';
import { Children, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useMe } from '../services/session';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { t } from '../ui/messages';
import { UnlessReadOnly, useReadOnly } from '../ui/read-only';
import classes from './FormDrawer.module.css';
import { FormProblem } from './FormProblem';
import { confirmDiscard, useLeaveGuard } from './useLeaveGuard';
import type { FormState } from './useSavingForm';

interface Props {
  title: string;
  subtitle?: ReactNode;
  icon: string;
  /** Shown in place of the icon. */
  picture?: ReactNode;
  /** From `useSavingForm`. */
  form: FormState;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Whether a dialog covers the drawer. It stays true a moment longer, so that one Escape does not close both. */
function useCovered(dialogOpen: boolean) {
  const covered = useRef(false);
  useLayoutEffect(() => {
    covered.current ||= dialogOpen;
    const timer = setTimeout(() => (covered.current = dialogOpen));
    return () => clearTimeout(timer);
  }, [dialogOpen]);
  return covered;
}

/** Open for as long as it is rendered. */
export function FormDrawer({ title, subtitle, icon, picture, form, submitLabel, onClose, children }: Props) {
  const readOnly = useReadOnly();
  const dialogOpen = useModals().modals.length > 0;
  const covered = useCovered(useMe().ended ?? dialogOpen);
  const [opener] = useState(document.activeElement);
  useLeaveGuard(form.dirty, () => confirmDiscard(form));
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );

  function close() {
    if (covered.current) return;
    if (form.dirty) void confirmDiscard(form).then((yes) => yes && onClose());
    else onClose();
  }

  return (
    <Drawer.Root opened position="right" size={420} onClose={close} returnFocus={false}>
      <Drawer.Overlay className={classes.overlay} backgroundOpacity={0.5} />
      <Drawer.Content classNames={{ content: classes.sheet }}>
        <form
          className={classes.form}
          data-read-only={readOnly || undefined}
          noValidate
          onSubmit={readOnly ? (event) => event.preventDefault() : form.submit}
        >
          <Group gap={12} wrap="nowrap">
            {picture ?? <IconDisc icon={icon} size={48} />}
            <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
              <Drawer.Title fz="xl" fw={700} lh={1.3}>
                {title}
              </Drawer.Title>
              <Text fz={13} c="dimmed">
                {subtitle}
              </Text>
            </Box>
            <ActionIcon size={40} aria-label={t('common.close')} onClick={close}>
              <Icon path={mdiClose} size={20} />
            </ActionIcon>
          </Group>
          <FormProblem problem={form.problem} />
          <div className={classes.fields}>
            {Children.map(children, (part) => (
              <ErrorBoundary>{part}</ErrorBoundary>
            ))}
          </div>
          <UnlessReadOnly>
            <Group grow gap={8}>
              <Button variant="default" onClick={close}>
                {t('common.cancel')}
              </Button>
              <Button type="submit" loading={form.busy && !dialogOpen} leftSection={<Icon path={mdiCheck} />}>
                {submitLabel}
              </Button>
            </Group>
          </UnlessReadOnly>
        </form>
      </Drawer.Content>
    </Drawer.Root>
  );
}
