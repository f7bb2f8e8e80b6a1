import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ChapterPage from '../../pages/ChapterPage';
import FavouritesPage from '../../pages/favouritesPage/FavouritesPage';
import FormulaPage from '../../pages/FormulaPage';
import FormulasPage from '../../pages/formulasPage/FormulasPage';
import GradesPage from '../../pages/GradesPage';
import LazyGraphPage from '../../pages/graphPage/loading/LazyGraphPage';
import GraphsPage from '../../pages/GraphsPage';
import HomePage from '../../pages/homePage/HomePage';
import MistakeCategoriesPage from '../../pages/MistakeCategoriesPage';
import MistakeCategoryPage from '../../pages/MistakeCategoryPage';
import MistakePage from '../../pages/MistakePage';
import PointPage from '../../pages/pointPage/PointPage';
import ProgressPage from '../../pages/progressPage/ProgressPage';
import ReachedPage from '../../pages/progressPage/ReachedPage';
import RecentlyRemovedPage from '../../pages/favouritesPage/RecentlyRemovedPage';
import ReviewPage from '../../pages/reviewPage/ReviewPage';
import SearchPage from '../../pages/searchPage/SearchPage';
import SettingsPage from '../../pages/settingsPage/SettingsPage';
import TermPage from '../../pages/TermPage';
import type { RouteParams } from '../../Types';
import { commonStrings } from '../../utils/strings/common';
import { colours } from '../../utils/theme';
import ErrorBoundary from '../app/ErrorBoundary';
import NotFoundScreen from '../app/NotFoundScreen';

const Stack = createStackNavigator<RouteParams>();

const ADDRESSES: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Graphs: 'graphs',
      Graph: 'graph/:presetId?',
      Grades: 'chapters',
      Term: { path: 'grade/:gradeId/term/:term', parse: { gradeId: Number, term: Number } },
      Chapter: 'chapter/:id',
      Point: 'point/:id',
      Formulas: 'formulas',
      Formula: 'formula/:id',
      MistakeCategories: 'mistakes',
      MistakeCategory: 'mistakes/:id',
      Mistake: 'mistake/:id',
      Review: 'review/:scope',
      Search: 'search',
      Favourites: 'favourites',
      RecentlyRemoved: 'favourites/removed',
      Progress: 'progress',
      Reached: 'progress/reached',
      Settings: 'settings',
      NotFound: '*',
    },
  },
};

export default function Routes(): ReactElement {
  return (
    <NavigationContainer linking={ADDRESSES} documentTitle={{ formatter: () => commonStrings.appName }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary onGoHome={() => navigation.popTo('Home')}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomePage} />
        <Stack.Screen name="Graphs" component={GraphsPage} />
        <Stack.Screen name="Graph" component={LazyGraphPage} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Grades" component={GradesPage} />
        <Stack.Screen name="Term" component={TermPage} />
        <Stack.Screen name="Chapter" component={ChapterPage} />
        <Stack.Screen name="Point" component={PointPage} />
        <Stack.Screen name="Formulas" component={FormulasPage} />
        <Stack.Screen name="Formula" component={FormulaPage} />
        <Stack.Screen name="MistakeCategories" component={MistakeCategoriesPage} />
        <Stack.Screen name="MistakeCategory" component={MistakeCategoryPage} />
        <Stack.Screen name="Mistake" component={MistakePage} />
        <Stack.Screen name="Review" component={ReviewPage} />
        <Stack.Screen name="Search" component={SearchPage} />
        <Stack.Screen name="Favourites" component={FavouritesPage} />
        <Stack.Screen name="RecentlyRemoved" component={RecentlyRemovedPage} />
        <Stack.Screen name="Progress" component={ProgressPage} />
        <Stack.Screen name="Reached" component={ReachedPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colours.ground },
});
