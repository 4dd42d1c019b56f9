import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadOnlyNotice } from '@/components/messages/ReadOnlyNotice';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { SnackbarSpacer } from '@/components/ui/Snackbar/SnackbarSpacer';
import { useSnackbarOffset } from '@/components/ui/Snackbar/useSnackbarOffset';
import type { TextInputHandle } from '@/components/ui/TextInput';
import type { DocEditor } from '@/hooks/docs/useDocEditor';
import { useSheetStore } from '@/hooks/docs/useSheetStore';
import type { CellPosition } from '@/utils/docs/cells';

import { CellEditBar } from './CellEditBar';
import { useStyles } from './SheetEditor.styles';
import { SheetEditorHeader } from './SheetEditorHeader';
import { SheetGrid } from './SheetGrid';

export function SheetEditor({ editor }: { editor: DocEditor }): ReactElement {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const store = useSheetStore(editor);
  const inputRef = useRef<TextInputHandle>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarOffset(footerHeight);
  const selectCell = useCallback(
    (selection: CellPosition) => {
      store.setState({ selection });
      inputRef.current?.focus();
    },
    [store],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <Screen background="surface" header={<SheetEditorHeader editor={editor} store={store} />}>
        <ConnectionBanner />
        <SheetGrid store={store} onSelect={selectCell} />
        <SnackbarSpacer />
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <CellEditBar store={store} inputRef={inputRef} isReadOnly={editor.isReadOnly} />
          {editor.isReadOnly && <ReadOnlyNotice subject="sheet" />}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
