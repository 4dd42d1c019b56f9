import { TextInput } from 'react-native';

function getNativeScrollRef(this: HTMLElement): HTMLElement {
  return this;
}

/** Adds what BottomSheetTextInput uses and react-native-web does not have. */
export function polyfillTextInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  // Without `findNodeHandle`, the sheet identifies an input by the result of this method.
  Object.assign(HTMLInputElement.prototype, { getNativeScrollRef });
  Object.assign(HTMLTextAreaElement.prototype, { getNativeScrollRef });
}
