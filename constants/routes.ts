import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Runs: undefined;
  Badges: undefined;
  Shop: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Restore: undefined;
  Adopt: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PreRun: undefined;
  LiveRun: undefined;
  Summary: undefined;
  RunDetail: { runId: string };
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
