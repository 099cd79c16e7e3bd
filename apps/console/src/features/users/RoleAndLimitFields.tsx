import { CURRENCIES, ROLES, type User, type UserInput } from '@countersign/core';
import { Checkbox, Grid, Group, Text } from '@mantine/core';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { NumberField, SelectField } from '../../forms/fields';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { useReadOnly } from '../../ui/read-only';

const CURRENCY_CODES = CURRENCIES.map(({ code }) => ({ value: code, label: code }));

export const formatLimit = ({ approvalLimit, currency }: User) =>
  approvalLimit === null ? t('userDrawer.unlimited') : formatMoney({ amount: approvalLimit, currency });

interface Props {
  control: Control<z.input<typeof UserInput>, unknown, UserInput>;
  stored: User | undefined;
}

export function RoleAndLimitFields({ control, stored }: Props) {
  const roles = useController({ control, name: 'roles' });
  const limit = useController({ control, name: 'approvalLimit' });
  const readOnly = useReadOnly();
  const chosen = roles.field.value ?? [];
  const unlimited = limit.field.value === null;

  return (
    <>
      <Checkbox.Group
        label={t('userDrawer.roles')}
        labelProps={{ fz: 'lg', fw: 700, c: 'var(--cs-ink)', mx: 0 }}
        mt={4}
        value={chosen}
        onChange={(values) => roles.field.onChange(ROLES.filter((role) => values.includes(role)))}
        error={roles.fieldState.error?.message}
        description={
          stored &&
          roles.fieldState.isDirty &&
          t('userDrawer.formerRoles', { roles: stored.roles.map((role) => t(`role.${role}`)) })
        }
      >
        {ROLES.map((role) => (
          <Group key={role} justify="space-between" wrap="nowrap" mih={34}>
            <Checkbox
              disabled={readOnly}
              value={role}
              label={t(`role.${role}`)}
              fw={chosen.includes(role) ? 600 : 400}
            />
            <Text size="xs" c="dimmed">
              {t(`userDrawer.duties.${role}`)}
            </Text>
          </Group>
        ))}
      </Checkbox.Group>
      <Grid gap={8}>
        <Grid.Col span={8}>
          <NumberField
            control={control}
            name="approvalLimit"
            label={t('userDrawer.approvalLimit')}
            disabled={unlimited}
            placeholder={unlimited ? t('userDrawer.noLimit') : undefined}
            description={
              stored && limit.fieldState.isDirty
                ? t('userDrawer.formerLimit', { limit: formatLimit(stored) })
                : t('userDrawer.limitHint')
            }
          />
        </Grid.Col>
        <Grid.Col span={4}>
          <SelectField
            control={control}
            name="currency"
            label={t('common.currency')}
            options={CURRENCY_CODES}
            searchable
          />
          <Checkbox
            label={t('userDrawer.unlimited')}
            size="xs"
            mt={6}
            ml={4}
            disabled={readOnly}
            checked={unlimited}
            onChange={({ target }) => limit.field.onChange(target.checked ? null : (stored?.approvalLimit ?? '0'))}
          />
        </Grid.Col>
      </Grid>
    </>
  );
}
