import type { ComponentProps } from 'react';
import type { EmojiKeyboard } from 'rn-emoji-keyboard';

import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { fontFamilies, textStyles } from '@/design/textStyles';
import type { Theme } from '@/design/themes';

type PickerAppearance = Pick<ComponentProps<typeof EmojiKeyboard>, 'theme' | 'styles'>;

export function getPickerAppearance({ colors }: Theme): PickerAppearance {
  return {
    theme: {
      container: colors.surface,
      header: colors.textSecondary,
      skinTonesContainer: colors.surfaceMuted,
      category: {
        icon: colors.textSecondary,
        iconActive: colors.primaryText,
        container: colors.surfaceMuted,
        containerActive: colors.surface,
      },
      search: {
        background: colors.surfaceMuted,
        text: colors.text,
        placeholder: colors.textSecondary,
        icon: colors.textSecondary,
      },
    },
    styles: {
      container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
      header: { fontFamily: fontFamilies.semibold },
      searchBar: {
        container: { marginRight: 0, borderWidth: 0, borderRadius: radius.control },
        text: {
          minHeight: minTouchTarget,
          fontFamily: fontFamilies.regular,
          fontSize: textStyles.body.fontSize,
        },
      },
    },
  };
}
