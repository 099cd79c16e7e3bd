import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
  useIsFocused,
} from '@react-navigation/native';
import {
  Component,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '@/context/required-context';
import { ShownRequestContext } from '@/context/shown-request';
import { UnsavedInputContext } from '@/context/unsaved-input';
import { useDialogKeys, useLayerFocus } from '@/device/focus';

/** Changes the list of the open overlays' ids, of which the last is on top. */
const SetOpenContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);
const TopmostContext = createContext<string | undefined>(undefined);

/** Draws every overlay above its children. An overlay's content gets the contexts that this gets. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [open, setOpen] = useState<string[]>([]);
  const screens = useRef<View>(null);
  const covered = open.length > 0;
  useLayerFocus(screens, covered);
  return (
    <SetOpenContext value={setOpen}>
      <TopmostContext value={open.at(-1)}>
        <Portal.Host>
          <View ref={screens} aria-hidden={covered} collapsable={false} className="flex-1">
            {children}
          </View>
        </Portal.Host>
      </TopmostContext>
    </SetOpenContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Covers the whole app. It is hidden while an alert or a link has opened another screen over its own. */
export function Overlay(props: OverlayProps) {
  const inFront = useIsFocused();
  // A screen at the back may still have a question, such as whether to discard its form.
  const [openedInFront] = useState(inFront);
  return (inFront || !openedInFront) && <OpenOverlay {...props} />;
}

function OpenOverlay(props: OverlayProps) {
  const id = useId();
  const setOpen = useRequiredContext(SetOpenContext);
  useLayoutEffect(() => {
    setOpen((open) => [...open, id]);
    return () => setOpen((open) => open.filter((other) => other !== id));
  }, [id, setOpen]);
  return (
    <ScreenPortal>
      <Dialog id={id} {...props} />
    </ScreenPortal>
  );
}

function Dialog({ id, label, onClose, children }: OverlayProps & { id: string }) {
  const onTop = use(TopmostContext) === id;
  const dialog = useRef<View>(null);
  useLayerFocus(dialog, !onTop);
  useDialogKeys(dialog, onTop, onClose);
  return (
    <View
      ref={dialog}
      {...(onTop ? { role: 'dialog', 'aria-modal': true, 'aria-label': label } : { 'aria-hidden': true })}
      tabIndex={-1}
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="flex-1 overflow-hidden web:outline-none"
    >
      {children}
    </View>
  );
}

/** A portal whose content still belongs to its screen: it gets the screen's contexts, and its errors are the screen's. */
function ScreenPortal({ children }: PropsWithChildren) {
  const [error, setError] = useState<Error>();
  if (error) throw error;
  return (
    <Portal>
      <NavigationContainerRefContext value={use(NavigationContainerRefContext)}>
        <NavigationContext value={use(NavigationContext)}>
          <NavigationRouteContext value={use(NavigationRouteContext)}>
            <PreventRemoveContext value={use(PreventRemoveContext)}>
              <ShownRequestContext value={use(ShownRequestContext)}>
                <UnsavedInputContext value={use(UnsavedInputContext)}>
                  <ErrorRelay onError={setError}>{children}</ErrorRelay>
                </UnsavedInputContext>
              </ShownRequestContext>
            </PreventRemoveContext>
          </NavigationRouteContext>
        </NavigationContext>
      </NavigationContainerRefContext>
    </Portal>
  );
}

class ErrorRelay extends Component<PropsWithChildren<{ onError: (error: Error) => void }>, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    return this.state.failed ? null : this.props.children;
  }
}
