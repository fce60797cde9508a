import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Arrivals } from './screens/Arrivals';
import { ChallengeScreen } from './screens/challenge/ChallengeScreen';
import { PartyScreen } from './screens/challenge/PartyScreen';
import { DeviceCheckScreen } from './screens/device-check/DeviceCheckScreen';
import { LibraryScreen } from './screens/library/LibraryScreen';
import { webLinks } from './screens/links';
import { FeedbackScreen } from './screens/more/FeedbackScreen';
import { LanguageScreen } from './screens/more/LanguageScreen';
import { LicencesScreen } from './screens/more/LicencesScreen';
import { MoreScreen } from './screens/more/MoreScreen';
import { ChoosePartScreen } from './screens/part/ChoosePartScreen';
import { RecordScreen } from './screens/record/RecordScreen';
import { ResultScreen } from './screens/result/ResultScreen';
import { navigationRef, type Routes, type TabRoutes } from './screens/routes';
import { TabBar } from './screens/TabBar';
import { VideoResultScreen } from './screens/video/VideoResultScreen';
import { useTheme } from './ui/theme';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { t, i18n } = useTranslation();
  const { isDark, background } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...base, colors: { ...base.colors, background } }}
      direction={i18n.dir()}
      linking={Platform.OS === 'web' ? webLinks : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {/* Swiping back from anywhere would fight the waveform and the sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="VideoResult" component={VideoResultScreen} />
        <Stack.Screen name="ChoosePart" component={ChoosePartScreen} />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
        <Stack.Screen name="Party" component={PartyScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
      </Stack.Navigator>
      <Arrivals />
    </NavigationContainer>
  );
}
