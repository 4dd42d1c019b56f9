import {
  BottomSheetModal,
  type BottomSheetBackgroundProps,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useId,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/design/motion';
import { spacing } from '@/design/spacing';

import { useBackHandler } from '../useBackHandler';
import { useStyles } from './Sheet.styles';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';
import { useSheetStack } from './sheetStack';

const animationConfig = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

const modalPropsByVariant = {
  content: { keyboardBehavior: 'interactive' },
  list: { keyboardBehavior: 'extend', enableDynamicSizing: false, snapPoints: ['92%'] },
} satisfies Record<string, Partial<BottomSheetModalProps>>;

export type SheetVariant = keyof typeof modalPropsByVariant;

interface SheetModalProps {
  label: string;
  variant: SheetVariant;
  /** Called for the backdrop and the back button, while the sheet is still visible. */
  onClose: () => void;
  /** Called after a swipe has moved the sheet off the screen. */
  onSwipeClose: () => void;
  children: ReactNode;
}

/** One opening of a sheet: it enters on mount, and exits with its last children on unmount. */
export function SheetModal({
  label,
  variant,
  onClose,
  onSwipeClose,
  children,
}: SheetModalProps): ReactElement {
  const id = useId();
  const stack = useSheetStack();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.sm;
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackHandler(true, onClose);

  useLayoutEffect(() => {
    stack.getState().upsertSheet(id, { label, onClose });
  }, [stack, id, label, onClose]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    // The library avoids only a keyboard that opens after the sheet has mounted.
    void KeyboardController.dismiss().then(() => modalRef.current?.present());
    return () => {
      stack.getState().removeSheet(id);
      modal?.dismiss();
    };
  }, [stack, id]);

  const renderContainer = useCallback(
    (props: PropsWithChildren) => <SheetContainer id={id}>{props.children}</SheetContainer>,
    [id],
  );

  function handleDismiss(): void {
    if (stack.getState().openSheets.has(id)) {
      onSwipeClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library's defaults merge the whole content into one adjustable element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      // After the window is resized, the library skips a move to position 0, the full height.
      maxDynamicContentSize={windowHeight - topInset - 1}
      // Without over-drag, the content needs no hidden padding below it.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      animationConfigs={animationConfig}
      // An edge-to-edge window is not resized for the keyboard, so the sheet has to move itself.
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      containerComponent={renderContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
      {...modalPropsByVariant[variant]}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}
