import type { CompanySummary } from '@countersign/core';
import { palette, RADII } from '@countersign/design';
import { Anchor, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { t } from '../../ui/messages';

// Scanners need dark on light, in either theme.
const { text, line } = palette('light');

export function AppAddress({ appUrl, appUrlIsLocal }: CompanySummary) {
  return (
    <Stack gap={8} align="center" ta="center">
      <QRCodeSVG
        value={appUrl}
        title={t('appAddress.qrCode')}
        size={148}
        marginSize={3}
        fgColor={text}
        style={{ borderRadius: RADII.banner, border: `1px solid ${line}` }}
      />
      <Anchor href={appUrl} style={{ overflowWrap: 'anywhere' }}>
        {appUrl}
      </Anchor>
      <Text size="xs" c={appUrlIsLocal ? 'var(--cs-amber-text)' : 'dimmed'}>
        {appUrlIsLocal ? t('appAddress.localOnly') : t('appAddress.hint')}
      </Text>
    </Stack>
  );
}
