import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { MenuRow } from '@/components/MenuRow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import type { ScreenProps } from '@/lib/navigation/routes';

import { DataSettings } from './DataSettings';

const LANGUAGES = ['system', 'en', 'ja'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useLocalization();
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <FieldFrame label={t('settings.language')}>
          <SegmentedControl
            options={LANGUAGES}
            value={language}
            getLabel={(option) => t(`settings.languages.${option}`)}
            onChange={setLanguage}
          />
        </FieldFrame>
        <FieldFrame label={t('settings.appearance')}>
          <SegmentedControl
            options={APPEARANCES}
            value={appearance}
            getLabel={(option) => t(`settings.appearances.${option}`)}
            onChange={setAppearance}
          />
        </FieldFrame>
        <FieldFrame label={t('settings.notebook')}>
          <Card>
            <MenuRow
              hasChevron
              glyph={Tag}
              label={t('tags.title')}
              onPress={() => navigation.navigate('Tags')}
            />
          </Card>
        </FieldFrame>
        <DataSettings />
        <Card>
          <MenuRow
            hasChevron
            glyph={Info}
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
