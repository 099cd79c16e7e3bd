import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { ThemeScope } from '@/context/theme';
import { MUST_HIDE_COVERED_MODALS } from '@/device/shell';

interface OverlayProps extends PropsWithChildren {
  label: string;
  transparent?: boolean;
  onClose: () => void;
}

/** Lies over the whole app. It steps aside while an alert or a link has put another screen in front of its own. */
export function Overlay(props: OverlayProps) {
  const inFront = useIsFocused();
  // A screen at the back may still have a question, such as whether to discard its form.
  const [openedInFront] = useState(inFront);
  return (inFront || !openedInFront) && <Layer {...props} />;
}

const layers = new Set<(covered: boolean) => void>();

const restack = () => [...layers].forEach((setCovered, index) => setCovered(index < layers.size - 1));

function Layer({ label, transparent, onClose, children }: OverlayProps) {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    layers.add(setCovered);
    restack();
    return () => {
      layers.delete(setCovered);
      restack();
    };
  }, []);

  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered && MUST_HIDE_COVERED_MODALS}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
