import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

const FULL_PULL = 96;
const FULL_HEIGHT = 48;

/** react-native-web wraps a list in its refresh control, but its own does nothing. */
export function PullToRefresh({ refreshing, onRefresh, tintColor, children }: RefreshControlProps) {
  const grabbedAt = useRef<number>(undefined);
  const [share, setShare] = useState(0);

  function grab({ currentTarget, target, touches }: TouchEvent) {
    const list = currentTarget.lastElementChild;
    // React also reports touches on a sheet that was opened from within the list.
    const atTop = list?.scrollTop === 0 && list.contains(target as Node);
    grabbedAt.current = atTop && touches.length === 1 ? touches[0]?.clientY : undefined;
  }

  function pull({ touches }: TouchEvent) {
    if (grabbedAt.current === undefined || !touches[0]) return;
    setShare(Math.min(1, Math.max(0, (touches[0].clientY - grabbedAt.current) / FULL_PULL)));
  }

  function release() {
    if (share === 1) onRefresh?.();
    setShare(0);
  }

  const shown = refreshing ? 1 : share;
  return (
    <div
      className="flex min-h-0 grow flex-col"
      onTouchStart={grab}
      onTouchMove={pull}
      onTouchEnd={release}
      onTouchCancel={() => setShare(0)}
    >
      {shown > 0 && (
        <View
          className="items-center justify-center overflow-hidden"
          style={{ height: shown * FULL_HEIGHT, opacity: shown }}
        >
          <ActivityIndicator aria-hidden size={24} color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}
