import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordKind } from '@/lib/domain/records/recordKind';
import { createStyles, getClanColor, radii } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { RECORD_GLYPHS } from './recordGlyphs';

interface RecordAvatarProps {
  record: { kind: RecordKind; name: string; clan?: string };
  size?: number;
}

/** A warlord's initial on the clan's colour, or the icon of any other kind of record. */
export function RecordAvatar({
  record: { kind, name, clan = '' },
  size = 44,
}: RecordAvatarProps): ReactNode {
  const styles = useStyles();
  const frame = { width: size, height: size };
  if (kind !== 'warlord') {
    return (
      <View style={[styles.avatar, frame, { borderRadius: size * 0.28 }]}>
        <Icon {...RECORD_GLYPHS[kind]} size={size * 0.54} />
      </View>
    );
  }
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[styles.avatar, frame, { backgroundColor: getClanColor({ name, clan }) }]}
    >
      <Text
        variant="title"
        color="textOnAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.5, lineHeight: size * 0.7, marginTop: -size * 0.04 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
