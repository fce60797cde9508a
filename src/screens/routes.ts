import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TimeRange } from '../core/time';
import { isVideo, type Take } from '../takes/take';

export type TabRoutes = { Record: undefined; Library: undefined; More: undefined };

/** `takeId` may name a take whose job is still saving it. */
type ResultParams = { takeId: string; autoplay?: boolean };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Result: ResultParams;
  VideoResult: ResultParams;
  ChoosePart: { jobId: string };
  /** Without a take it starts with a fresh phrase. `range` is in the original's time. */
  Challenge: { takeId?: string; range?: TimeRange } | undefined;
  Party: undefined;
  Language: undefined;
  Feedback: undefined;
  Licences: undefined;
  DeviceCheck: undefined;
};

export const navigationRef = createNavigationContainerRef<Routes>();

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends Routes {}
  }
}

export function resultRouteOf(take: Pick<Take, 'kind'>): 'Result' | 'VideoResult' {
  return isVideo(take) ? 'VideoResult' : 'Result';
}
