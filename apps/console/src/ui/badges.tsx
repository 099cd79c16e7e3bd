import type { FinanceStatus, Role, Stage, Status } from '@countersign/core';
import { Group } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiCancel,
  mdiCashMultiple,
  mdiCheck,
  mdiCheckAll,
  mdiCircleHalfFull,
  mdiClockOutline,
  mdiCloseCircleOutline,
  mdiDrawPen,
  mdiFileOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiReceipt,
  mdiStarOutline,
  mdiTagOutline,
  mdiTruckOutline,
} from '@mdi/js';
import { Icon } from './Icon';
import { t } from './messages';
import { toned, type AnyTone } from './tones';

interface Mark {
  label: string;
  tone: AnyTone;
  icon?: string;
}

export const STAGE_MARKS: Record<Stage, Required<Mark>> = {
  request: { label: t('stage.request'), tone: 'grey', icon: mdiPencilOutline },
  pre_approval: { label: t('stage.pre_approval'), tone: 'amber', icon: mdiAccountCheckOutline },
  offer: { label: t('stage.offer'), tone: 'blue', icon: mdiTagOutline },
  final_approval: { label: t('stage.final_approval'), tone: 'violet', icon: mdiDrawPen },
  delivery: { label: t('stage.delivery'), tone: 'teal', icon: mdiTruckOutline },
  finance: { label: t('stage.finance'), tone: 'pink', icon: mdiCashMultiple },
  evaluation: { label: t('stage.evaluation'), tone: 'olive', icon: mdiStarOutline },
  done: { label: t('stage.done'), tone: 'green', icon: mdiCheckAll },
};

export const STATUS_MARKS: Record<Status | FinanceStatus | 'active' | 'deactivated', Required<Mark>> = {
  draft: { label: 'Draft', tone: 'grey', icon: mdiFileOutline },
  pending: { label: 'Pending', tone: 'amber', icon: mdiClockOutline },
  approved: { label: 'Approved', tone: 'green', icon: mdiCheck },
  rejected: { label: 'Rejected', tone: 'red', icon: mdiCloseCircleOutline },
  cancelled: { label: 'Cancelled', tone: 'grey', icon: mdiCancel },
  closed: { label: 'Closed', tone: 'green', icon: mdiLockOutline },
  awaiting_invoice: { label: 'Awaiting invoice', tone: 'amber', icon: mdiClockOutline },
  invoiced: { label: 'Invoiced', tone: 'blue', icon: mdiReceipt },
  part_paid: { label: 'Part paid', tone: 'violet', icon: mdiCircleHalfFull },
  paid: { label: 'Paid', tone: 'green', icon: mdiCheck },
  active: { label: 'Active', tone: 'green', icon: mdiCheck },
  deactivated: { label: 'Deactivated', tone: 'grey', icon: mdiCancel },
};

export function Badge({ label, tone, icon }: Mark) {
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
      {...toned(tone)}
    >
      {icon && <Icon path={icon} size={14} />}
      {label}
    </Group>
  );
}

export const StageBadge = ({ stage }: { stage: Stage }) => <Badge {...STAGE_MARKS[stage]} />;

export const StatusBadge = ({ status }: { status: keyof typeof STATUS_MARKS }) => <Badge {...STATUS_MARKS[status]} />;

/** The weightiest role, and how many more there are. */
export function RoleBadges({ roles }: { roles: readonly Role[] }) {
  const names = roles.map((role) => t(`role.${role}`));
  return (
    <Group gap={4} wrap="nowrap" title={names.join(', ')}>
      <Badge tone="violet" label={names.at(-1) ?? ''} />
      {names.length > 1 && <Badge tone="violet" label={`+${names.length - 1}`} />}
    </Group>
  );
}
