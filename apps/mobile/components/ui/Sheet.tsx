import { t } from 'i18next';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/context/layout';
import { TAKES_NO_FOCUS } from '@/device/focus';
import { KeyboardAvoidingView } from '@/device/keyboard';
import { MovingView, useDrop } from '@/device/motion';
import type { Drop } from '@/device/types';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ShrinkToFitText } from './ShrinkToFitText';
import type { TonedIcon } from './status-icons';
import { useGuardedPress } from './TapGuard';
import { Heading, Note } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** What will happen. */
  text?: string;
  titleIcon?: TonedIcon;
  footer?: ReactNode;
  /** The content is a list that scrolls by itself, in a sheet of full height. */
  tall?: boolean;
  /** In a sheet of several steps, each starts at its top. */
  step?: string;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, text, titleIcon, footer, tall, step, onClose, children }: SheetProps) {
  const { roomy, stacked } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const pressBackdrop = useGuardedPress(onClose);
  const drop = useDrop(48);

  const heading = (
    <View className="flex-row items-center gap-3 pb-1">
      {titleIcon && !stacked && <IconTile {...titleIcon} size={48} />}
      <View className="flex-1">
        <ShrinkToFitText as={Heading} variant="title" colour="text">
          {title}
        </ShrinkToFitText>
        {text && <Note>{text}</Note>}
      </View>
      {!footer && <IconButton icon="close" look="grey" label={t('common.close')} onPress={onClose} />}
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        {...TAKES_NO_FOCUS}
        aria-hidden
        className="absolute inset-0 bg-black/50"
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressBackdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, roomy && styles.centred, { marginTop: top }]}>
        <MovingView style={[styles.sheet, tall && styles.tall, roomy && styles.dialog, drop.style]}>
          <View
            tabIndex={-1}
            className={`shrink grow bg-card web:outline-none ${roomy ? 'rounded-sheet pt-5' : 'rounded-t-sheet'}`}
            style={{ paddingBottom: Math.max(bottom, 16) }}
          >
            {!roomy && <Handle drop={drop} onClose={onClose} />}
            {tall ? (
              <>
                <View className="px-5 pb-2">{heading}</View>
                {children}
              </>
            ) : (
              <ScrollView key={step} keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-5 pb-1">
                  {heading}
                  {children}
                </View>
              </ScrollView>
            )}
            {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
          </View>
        </MovingView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const PULL_TO_CLOSE = 64;

/** Pulling it down closes the sheet, which springs back meanwhile, because closing may ask a question first. */
function Handle({ drop, onClose }: { drop: Drop; onClose: () => void }) {
  const grabbedAt = useRef(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent) => Math.max(0, nativeEvent.pageY - grabbedAt.current);
  return (
    <View
      aria-hidden
      className="items-center pb-3.5 pt-2.5 web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        grabbedAt.current = nativeEvent.pageY;
      }}
      onResponderMove={(event) => drop.pullTo(pulled(event))}
      onResponderTerminate={drop.rise}
      onResponderRelease={(event) => {
        drop.rise();
        if (pulled(event) > PULL_TO_CLOSE) onClose();
      }}
    >
      <View className="h-1 w-10 rounded-full bg-outline opacity-40" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', paddingTop: 24, pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  sheet: { flexShrink: 1, width: '100%' },
  dialog: { maxWidth: 520, alignSelf: 'center' },
  tall: { flexBasis: 640 },
});
