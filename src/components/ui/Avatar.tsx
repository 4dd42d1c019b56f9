import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/design/themes';
import { getTintName, type TintName } from '@/design/tints';

import { useStyles } from './Avatar.styles';
import { getInitials } from './getInitials';
import type { IconComponent } from './Icon';
import { Text } from './Text';

const minSizeForTwoInitials = 28;
const minFontSize = 11;
const fontScale = 0.36;
const iconScale = 0.44;
const radiusScales = { circle: 0.5, square: 0.3 };

interface AvatarProps {
  /** Selects the tint, unless `tint` is set. */
  id?: string;
  tint?: TintName;
  name?: string;
  /** Replaces the initials. */
  icon?: IconComponent;
  /** A photo. The initials show while it loads and if it fails to load. */
  source?: ImageSource | null;
  /** The width and height in dp. */
  size?: number;
  shape?: keyof typeof radiusScales;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the adjacent text or the enclosing control gives the name. */
export function Avatar({
  id = '',
  tint = getTintName(id),
  name = '',
  icon: Glyph,
  source,
  size = 40,
  shape = 'circle',
  style,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { background, foreground } = useTheme().tints[tint];
  const borderRadius = size * radiusScales[shape];
  const fontSize = Math.max(minFontSize, Math.round(size * fontScale));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: background },
        style,
      ]}
    >
      {Glyph ? (
        <Glyph size={Math.round(size * iconScale)} color={foreground} />
      ) : (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize, lineHeight: size }}
        >
          {getInitials(name, size < minSizeForTwoInitials ? 1 : 2)}
        </Text>
      )}
      {source && (
        <Image
          source={source}
          cachePolicy="memory"
          recyclingKey={id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
