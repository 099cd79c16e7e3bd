import type { ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../services/api';
import { FormatMenu } from './FormatMenu';
import { t } from './messages';

interface Props extends Pick<ButtonProps, 'variant' | 'size'> {
  /** As in `/exports/NAME.csv`. */
  name: string;
  /** The list's or report's own query. Its paging is left out. */
  filters?: object;
  label?: string;
  children?: ReactNode;
}

export function ExportButton({ name, filters, label = t('exportMenu.label'), ...button }: Props) {
  const query = { ...filters, limit: undefined, cursor: undefined, page: undefined };
  return (
    <FormatMenu
      {...button}
      label={label}
      urlOf={(format) => api.spreadsheets.exportEndpoint(name, format, query).url}
    />
  );
}
