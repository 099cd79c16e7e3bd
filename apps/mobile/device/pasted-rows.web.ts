import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export function usePastedRows(field: RefObject<TextInput | null>, onPaste: (rows: string) => void): void {
  const paste = useEffectEvent(onPaste);
  useEffect(() => {
    const element = field.current as unknown as HTMLElement;
    function takeRows(event: ClipboardEvent) {
      const text = event.clipboardData?.getData('text/plain') ?? '';
      if (!/[\r\n\t]/.test(text.trimEnd())) return;
      event.preventDefault();
      paste(text);
    }
    element.addEventListener('paste', takeRows);
    return () => element.removeEventListener('paste', takeRows);
  }, [field]);
}
