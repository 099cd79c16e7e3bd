import { Text, View } from 'react-native';
import type { CellTextProps, TableCellProps } from './types';

export function TableCell(props: TableCellProps) {
  return <View role="cell" className="px-1 py-2" {...props} />;
}

export function CellText({ oneLine, ...props }: CellTextProps) {
  return <Text numberOfLines={oneLine ? 1 : undefined} {...props} />;
}
