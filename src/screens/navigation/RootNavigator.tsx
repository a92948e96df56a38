import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootParamList } from '@/lib/navigation/routes';
import { colorsByScheme, useThemeScheme, type ColorScheme } from '@/theme';

import { BackupScreen } from '../backup/BackupScreen';
import { RestorePointsScreen } from '../backup/RestorePointsScreen';
import { DiagramScreen } from '../diagrams/DiagramScreen';
import { JournalEntryDetailScreen } from '../journal/JournalEntryDetailScreen';
import { JournalEntryEditorScreen } from '../journal/JournalEntryEditorScreen';
import { PhotoViewerScreen } from '../journal/PhotoViewerScreen';
import { BattleDetailScreen } from '../places/battles/BattleDetailScreen';
import { BattleEditorScreen } from '../places/battles/BattleEditorScreen';
import { CastleChecklistScreen } from '../places/castles/CastleChecklistScreen';
import { CastleDetailScreen } from '../places/castles/CastleDetailScreen';
import { CastleEditorScreen } from '../places/castles/CastleEditorScreen';
import { EventDetailScreen } from '../places/events/EventDetailScreen';
import { EventEditorScreen } from '../places/events/EventEditorScreen';
import { SearchScreen } from '../search/SearchScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TagRecordsScreen } from '../tags/TagRecordsScreen';
import { TagsScreen } from '../tags/TagsScreen';
import { WarlordDetailScreen } from '../warlords/WarlordDetailScreen';
import { WarlordEditorScreen } from '../warlords/WarlordEditorScreen';
import { WarlordLifeScreen } from '../warlords/WarlordLifeScreen';
import { WorkDetailScreen } from '../works/WorkDetailScreen';
import { WorkEditorScreen } from '../works/WorkEditorScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

function createNavigationTheme(base: Theme, scheme: ColorScheme): Theme {
  return { ...base, colors: { ...base.colors, background: colorsByScheme[scheme].background } };
}

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme(DefaultTheme, 'light'),
  dark: createNavigationTheme(DarkTheme, 'dark'),
};

/** No screen is a native modal: on iOS it would cover the sheets and toasts. */
export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[useThemeScheme()]}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="WarlordDetail" component={WarlordDetailScreen} />
        <Stack.Screen name="WarlordLife" component={WarlordLifeScreen} />
        <Stack.Screen name="CastleDetail" component={CastleDetailScreen} />
        <Stack.Screen name="CastleChecklist" component={CastleChecklistScreen} />
        <Stack.Screen name="BattleDetail" component={BattleDetailScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="WorkDetail" component={WorkDetailScreen} />
        <Stack.Screen name="JournalEntryDetail" component={JournalEntryDetailScreen} />
        <Stack.Screen name="Diagram" component={DiagramScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="TagRecords" component={TagRecordsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RestorePoints" component={RestorePointsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="WarlordEditor" component={WarlordEditorScreen} />
          <Stack.Screen name="CastleEditor" component={CastleEditorScreen} />
          <Stack.Screen name="BattleEditor" component={BattleEditorScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="WorkEditor" component={WorkEditorScreen} />
          <Stack.Screen name="JournalEntryEditor" component={JournalEntryEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
