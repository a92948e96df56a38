import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DraftResumePrompt } from '@/components/editor/DraftResumePrompt';
import { useRaiseToasts } from '@/components/ToastHost';
import type { TabParamList } from '@/lib/navigation/routes';

import { DiagramListScreen } from '../diagrams/DiagramListScreen';
import { JournalScreen } from '../journal/JournalScreen';
import { PlacesScreen } from '../places/PlacesScreen';
import { TimelineScreen } from '../timeline/TimelineScreen';
import { WarlordListScreen } from '../warlords/WarlordListScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useFocusEffect(useRaiseToasts());
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Warlords" component={WarlordListScreen} />
        <Tab.Screen name="Places" component={PlacesScreen} />
        <Tab.Screen name="Diagrams" component={DiagramListScreen} />
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="Timeline" component={TimelineScreen} />
      </Tab.Navigator>
      <DraftResumePrompt />
    </>
  );
}
