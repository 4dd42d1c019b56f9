import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

const defaultRootFontSizePx = 16;

const FontScaleContext = createContext(1);

function updateWindowFontScale(): void {
  const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSizePx / defaultRootFontSizePx;
}

function scaleTextStyle(style: TextProps['style'], fontScale: number): TextProps['style'] {
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * fontScale },
    lineHeight !== undefined && { lineHeight: lineHeight * fontScale },
  ];
}

function addFontScaling(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const inheritedScale = useContext(FontScaleContext);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const fontScale = Math.min(inheritedScale, maxScale ?? Infinity);
    const style = fontScale === 1 ? props.style : scaleTextStyle(props.style, fontScale);
    return (
      <FontScaleContext value={fontScale}>{render({ ...props, style }, ref)}</FontScaleContext>
    );
  };
}

/**
 * Applies the browser's root font size as a phone applies its text size, which react-native-web
 * does not: it sets the window's `fontScale`, and multiplies `fontSize` and `lineHeight` of text
 * and inputs, within `maxFontSizeMultiplier` and `allowFontScaling`. Call it before rendering.
 */
export function emulateFontScale(): void {
  updateWindowFontScale();
  Dimensions.addEventListener('change', updateWindowFontScale);
  addFontScaling(Text as unknown as ForwardRefComponent);
  addFontScaling(TextInput as unknown as ForwardRefComponent);
}

export function FontScaleProvider({ children }: PropsWithChildren): ReactElement {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}
