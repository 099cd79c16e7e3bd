// Bare elements, because a table may have a thousand cells and `View` and `Text` are too slow to draw while it scrolls.
import type { CellTextProps, TableCellProps } from './types';

export function TableCell(props: TableCellProps) {
  return <div role="cell" className="shrink-0 px-1 py-2" {...props} />;
}

export function CellText({ oneLine, style, children }: CellTextProps) {
  return (
    <div
      dir="auto"
      className={oneLine ? 'overflow-clip text-ellipsis whitespace-nowrap' : 'whitespace-pre-wrap break-words'}
      style={{ ...style, lineHeight: `${style.lineHeight}px` }}
    >
      {children}
    </div>
  );
}
