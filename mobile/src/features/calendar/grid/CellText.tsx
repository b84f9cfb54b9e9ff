import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';

import { cellStyles } from './cell';

/** A cell's title (`isTitle`) or detail line. */
export function CellText({ isTitle, ...props }: TextProps & { isTitle?: boolean }): ReactElement {
  return (
    <Text
      variant={isTitle ? 'caption' : 'micro'}
      weight={isTitle ? 'semibold' : 'regular'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={cellStyles.text}
      {...props}
    />
  );
}
