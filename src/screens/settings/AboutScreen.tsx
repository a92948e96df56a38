import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactList } from '@/components/detail/FactList';
import { Prose } from '@/components/detail/Prose';
import { Illustration } from '@/components/illustrations/Illustration';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { CREDITS } from './credits';

export function AboutScreen(): ReactNode {
  const { t } = useLocalization();
  const { appVersion } = useServices();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Illustration name="keep" />
          <Text variant="headline" isCentered>
            {t('settings.about.appName')}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t('settings.about.version', { version: appVersion })}
          </Text>
        </View>
        <Prose title={t('settings.about.dataTitle')} text={t('settings.about.dataMessage')} />
        <Prose title={t('settings.about.catalogTitle')} text={t('settings.about.catalogMessage')} />
        <Section title={t('settings.about.creditsTitle')}>
          <FactList
            facts={CREDITS.map(([use, source, licence]) => [
              `${t(`settings.about.creditUses.${use}`)} · ${licence}`,
              source,
            ])}
          />
          <Text variant="caption" color="textSecondary">
            {t('settings.about.otherSources')}
          </Text>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: spacing.xs } });
