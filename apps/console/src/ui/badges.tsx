import type { FinanceStatus, OrderState, Role, Stage, Status } from '@countersign/core';
import { Group } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiCancel,
  mdiCartOutline,
  mdiCashMultiple,
  mdiCheck,
  mdiCheckAll,
  mdiCircleHalfFull,
  mdiClockAlertOutline,
  mdiClockOutline,
  mdiCloseCircleOutline,
  mdiDrawPen,
  mdiFileOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiReceipt,
  mdiStarOutline,
  mdiStopCircleOutline,
  mdiTagOutline,
  mdiTruckFastOutline,
  mdiTruckOutline,
} from '@mdi/js';
import { Icon } from './Icon';
import { t } from './messages';
import { toneProps, type AnyTone } from './tones';

interface BadgeStyle {
  tone: AnyTone;
  icon?: string;
}

const STAGE_STYLES: Record<Stage, BadgeStyle> = {
  request: { tone: 'grey', icon: mdiPencilOutline },
  pre_approval: { tone: 'amber', icon: mdiAccountCheckOutline },
  offer: { tone: 'blue', icon: mdiTagOutline },
  final_approval: { tone: 'violet', icon: mdiDrawPen },
  delivery: { tone: 'teal', icon: mdiTruckOutline },
  finance: { tone: 'pink', icon: mdiCashMultiple },
  evaluation: { tone: 'olive', icon: mdiStarOutline },
  done: { tone: 'green', icon: mdiCheckAll },
};

const STATUS_STYLES: Record<Status | FinanceStatus | OrderState | 'active' | 'deactivated', BadgeStyle> = {
  draft: { tone: 'grey', icon: mdiFileOutline },
  pending: { tone: 'amber', icon: mdiClockOutline },
  approved: { tone: 'green', icon: mdiCheck },
  rejected: { tone: 'red', icon: mdiCloseCircleOutline },
  cancelled: { tone: 'grey', icon: mdiCancel },
  closed: { tone: 'green', icon: mdiLockOutline },
  awaiting_invoice: { tone: 'amber', icon: mdiClockOutline },
  invoiced: { tone: 'blue', icon: mdiReceipt },
  part_paid: { tone: 'violet', icon: mdiCircleHalfFull },
  paid: { tone: 'green', icon: mdiCheck },
  not_ordered: { tone: 'amber', icon: mdiCartOutline },
  on_its_way: { tone: 'blue', icon: mdiTruckFastOutline },
  late: { tone: 'red', icon: mdiClockAlertOutline },
  ended: { tone: 'grey', icon: mdiStopCircleOutline },
  active: { tone: 'green', icon: mdiCheck },
  deactivated: { tone: 'grey', icon: mdiCancel },
};

export function Badge({ label, tone, icon }: BadgeStyle & { label: string }) {
  return (
    <Group
      component="span"
      display="inline-flex"
      gap={4}
      wrap="nowrap"
      px={10}
      h={24}
      bdrs="xl"
      fz="xs"
      fw={600}
      style={{ whiteSpace: 'nowrap', verticalAlign: 'middle' }}
      {...toneProps(tone)}
    >
      {icon && <Icon path={icon} size={14} />}
      {label}
    </Group>
  );
}

export const StageBadge = ({ stage }: { stage: Stage }) => (
  <Badge label={t(`stage.${stage}`)} {...STAGE_STYLES[stage]} />
);

export const StatusBadge = ({ status }: { status: keyof typeof STATUS_STYLES }) => (
  <Badge label={t(`statusBadge.${status}`)} {...STATUS_STYLES[status]} />
);

/** The highest role, and how many more there are. */
export function RoleBadges({ roles }: { roles: readonly Role[] }) {
  const names = roles.map((role) => t(`role.${role}`));
  return (
    <Group gap={4} wrap="nowrap" title={t('common.commaList', { items: names })}>
      <Badge tone="violet" label={names.at(-1) ?? ''} />
      {names.length > 1 && <Badge tone="violet" label={`+${names.length - 1}`} />}
    </Group>
  );
}
