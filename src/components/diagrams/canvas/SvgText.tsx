import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { getDisplayFont } from '@/theme';

/** Distance from the middle of a line to its baseline. `alignmentBaseline` differs by platform. */
const BASELINE_OFFSET_EM = 0.36;

interface SvgTextProps extends Pick<TextProps, 'fill' | 'fontWeight' | 'transform'> {
  text: string;
  /** The centre of the text. */
  x: number;
  y: number;
  fontSize: number;
  /** The name that `text` is a part of. It selects the display font, the same for all parts. */
  fullName?: string;
}

function getSvgDisplayFont(text: string): Pick<TextProps, 'fontFamily' | 'fontWeight'> {
  const { fontFamily, fontWeight } = getDisplayFont(text);
  // On iOS, react-native-svg looks fonts up through RCTFont, which does not know ui-serif.
  return { fontFamily: fontFamily === 'ui-serif' ? 'Georgia' : fontFamily, fontWeight };
}

export function SvgText({ text, y, fullName, ...props }: SvgTextProps): ReactNode {
  return (
    <Text
      {...props}
      {...(fullName ? getSvgDisplayFont(fullName) : { fontFamily: 'System' })}
      y={y + props.fontSize * BASELINE_OFFSET_EM}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
