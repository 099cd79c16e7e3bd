import { ActionIcon, Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { mdiChevronLeft, mdiEyeOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';
import { Badge } from './badges';
import { t } from './messages';
import { useReadOnly } from './read-only';

interface Props {
  title: string;
  subtitle?: ReactNode;
  back?: { to: string; label: string };
  /** The page's actions, the main one last. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, back, children }: Props) {
  useDocumentTitle(t('common.documentTitle', { title }));
  const readOnly = useReadOnly();
  return (
    <Group gap={12}>
      {back && (
        <ActionIcon component={Link} to={back.to} aria-label={back.label} size={40} variant="light">
          <Icon path={mdiChevronLeft} size={24} />
        </ActionIcon>
      )}
      <Box flex="1 1 240px" style={{ overflowWrap: 'anywhere' }}>
        <Title>{title}</Title>
        <Text c="dimmed" mih="1lh" component="div">
          {subtitle}
        </Text>
      </Box>
      <Group gap={8}>
        {readOnly && <Badge tone="grey" icon={mdiEyeOutline} label={t('common.viewOnly')} />}
        {children}
      </Group>
    </Group>
  );
}
