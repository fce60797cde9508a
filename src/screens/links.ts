import {
  getFocusedRouteNameFromRoute,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { Routes } from './routes';

type State = NavigationState | PartialState<NavigationState>;

// The web app's address names its screen in the query string, so that any static server can host it
// under any path. A screen whose state lives in memory reloads to the tab that it came from.
const TAB_OF_SCREEN = {
  Record: 'Record',
  Library: 'Library',
  More: 'More',
  Result: 'Library',
  VideoResult: 'Library',
  ChoosePart: 'Record',
  Challenge: 'Record',
  Party: 'Record',
  Language: 'More',
  Feedback: 'More',
  Licences: 'More',
  DeviceCheck: 'More',
} as const;

type ScreenName = keyof typeof TAB_OF_SCREEN;

function queryOf(state: State): string {
  const route = state.routes[state.index ?? state.routes.length - 1];
  const screen = route.name === 'Tabs' ? getFocusedRouteNameFromRoute(route) : route.name;
  if (!screen || screen === 'Record') return '';
  const { takeId } = (route.params ?? {}) as { takeId?: string };
  return `?${new URLSearchParams({ screen, ...(takeId && { take: takeId }) })}`;
}

function stateOf(query: string): PartialState<NavigationState> {
  const params = new URLSearchParams(query);
  const asked = params.get('screen') ?? '';
  const name = Object.hasOwn(TAB_OF_SCREEN, asked) ? (asked as ScreenName) : 'Record';
  const takeId = params.get('take') ?? undefined;
  const tab = TAB_OF_SCREEN[name];
  const tabs = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  const lacksState = name === 'ChoosePart' || (name.endsWith('Result') && !takeId);
  if (name === tab || lacksState) return { routes: [tabs] };
  return { routes: [tabs, { name, params: takeId ? { takeId } : undefined }] };
}

/** Makes the browser's Back button lead from the next screen to Library. */
export function leaveLibraryInHistory(): void {
  window.history.replaceState(window.history.state, '', '?screen=Library');
}

export const webLinks: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState: (state) => window.location.pathname + queryOf(state as State),
  getStateFromPath: (path) => stateOf(path.split('?')[1] ?? ''),
};
