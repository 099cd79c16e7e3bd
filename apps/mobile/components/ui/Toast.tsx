import { RADII } from '@countersign/design';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '@/context/required-context';
import { languages } from '@/i18n';
import { Text } from './Text';

/** At the bottom it would cover the buttons of a bar, whose height varies. */
const UNDER_HEADER = 56;

const ToastContext = createContext<((message: string) => void) | null>(null);

/** Briefly says that something worked, where the screen does not show it by itself. */
export const useToast = () => useRequiredContext(ToastContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<string>();
  const { top } = useSafeAreaInsets();
  useEffect(() => languages.subscribe(() => setMessage(undefined)), []);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Snackbar
          key={message}
          visible
          duration={3000}
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={[styles.place, { top: top + UNDER_HEADER }]}
          style={styles.toast}
        >
          <Text colour="page">{message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 'auto', alignItems: 'center', paddingHorizontal: 16 },
  toast: { width: '100%', maxWidth: 420, borderRadius: RADII.banner, pointerEvents: 'none' },
});
