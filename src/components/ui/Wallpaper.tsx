import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/design/themes';

import { glyphPaths, type GlyphName } from './glyphPaths';
import { useStyles } from './Wallpaper.styles';

const tileRows: GlyphName[][] = [
  ['microphone', 'star', 'cup', 'globe'],
  ['clock', 'calendar', 'paperclip', 'check'],
  ['pencil', 'flag', 'bubble', 'at'],
  ['check', 'file', 'bookmark', 'image'],
];
const cellSize = 60;
const tileSize = cellSize * tileRows.length;

/** Staggers alternate rows by half a cell, and rotates each glyph by -18, 0 or 18 degrees. */
function getGlyphTransform(rowIndex: number, columnIndex: number): string {
  const centerX = (columnIndex + (rowIndex % 2 === 0 ? 0.25 : 0.75)) * cellSize;
  const centerY = (rowIndex + 0.5) * cellSize;
  const angle = (((rowIndex + 2 * columnIndex) % 3) - 1) * 18;
  return `translate(${centerX} ${centerY}) rotate(${angle}) translate(-12 -12)`;
}

/** Fills its parent, behind the siblings that follow it. */
export const Wallpaper = memo(function Wallpaper(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.wallpaper}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            {tileRows.flatMap((glyphNames, rowIndex) =>
              glyphNames.map((glyphName, columnIndex) => (
                <Path
                  key={`${rowIndex},${columnIndex}`}
                  d={glyphPaths[glyphName]}
                  transform={getGlyphTransform(rowIndex, columnIndex)}
                  fill="none"
                  stroke={colors.wallpaperPattern}
                  strokeWidth={1.6}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )),
            )}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
