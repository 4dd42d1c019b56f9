import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import type { ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { HighlightedInput } from '@/components/composer/HighlightedInput';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useCellInput } from '@/hooks/docs/useCellInput';
import type { SheetStore } from '@/services/docs/sheetStore';

import { maxValueHeight, useStyles } from './CellEditBar.styles';

interface CellEditBarProps {
  store: SheetStore;
  inputRef: Ref<TextInputHandle>;
  isReadOnly: boolean;
}

export function CellEditBar({ store, inputRef, isReadOnly }: CellEditBarProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { cellName, text, error, caret, releaseCaret, changeText, selectNextRow } =
    useCellInput(store);
  return (
    <View style={styles.bar}>
      <InlineError message={error} />
      <View style={styles.controls}>
        <View style={styles.cellName}>
          <Text
            variant="callout"
            weight="semibold"
            color="primaryText"
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {cellName}
          </Text>
        </View>
        {isReadOnly ? (
          <ScrollView style={styles.readOnlyValue}>
            <Text selectable color={text === '' ? 'textSecondary' : 'text'}>
              {text || 'Empty cell'}
            </Text>
          </ScrollView>
        ) : (
          <>
            <View style={styles.field}>
              {/* A single-line input would turn the line breaks of pasted rows into spaces. */}
              <HighlightedInput
                ref={inputRef}
                aria-label={`Cell ${cellName}`}
                placeholder={hasLargeText ? 'Value' : 'Text or number'}
                autoCorrect={false}
                submitBehavior="submit"
                value={text}
                selection={caret}
                onSelectionChange={releaseCaret}
                onChangeText={changeText}
                onSubmitEditing={selectNextRow}
                paddingVertical={10}
                maxHeight={maxValueHeight}
              />
            </View>
            <IconButton
              icon={CornerDownLeft}
              label="Next row"
              variant="primary"
              iconSize="md"
              onPress={selectNextRow}
            />
          </>
        )}
      </View>
    </View>
  );
}
