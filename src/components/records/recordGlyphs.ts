import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Sprout from 'lucide-react-native/icons/sprout';
import Swords from 'lucide-react-native/icons/swords';
import User from 'lucide-react-native/icons/user';

import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { ColorName } from '@/theme';

import type { Glyph } from '../Icon';
import { KeepGlyph } from '../KeepGlyph';

export interface ColoredGlyph {
  glyph: Glyph;
  color: ColorName;
}

export const RECORD_GLYPHS: Record<RecordKind, ColoredGlyph> = {
  warlord: { glyph: User, color: 'textSecondary' },
  castle: { glyph: KeepGlyph, color: 'lordVassal' },
  battle: { glyph: Swords, color: 'hostility' },
  event: { glyph: Flame, color: 'warning' },
  work: { glyph: BookOpen, color: 'alliance' },
  journalEntry: { glyph: Camera, color: 'lordVassal' },
};

export const LIFE_GLYPHS: Record<'birth' | 'death', ColoredGlyph> = {
  birth: { glyph: Sprout, color: 'alliance' },
  death: { glyph: Flower, color: 'textSecondary' },
};
