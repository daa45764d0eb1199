import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertSelection } from '../model/alert';
import type { MoveReason } from '../model/move';
import type { PlatformCode } from '../model/platform';
import type { WebPage } from '../model/workspace';

export type AuthParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
};

export type ToolsSection = 'reports' | 'moves' | 'dashboards';

export type TabParamList = {
  Overview: undefined;
  Releases: undefined;
  Alerts: Partial<AlertSelection> | undefined;
  Tools: { section?: ToolsSection } | undefined;
  Settings: undefined;
};

export type AccountParamList = {
  /** The tabs, or Finish setup while the workspace is incomplete. */
  Home: NavigatorScreenParams<TabParamList> | undefined;
  ReleaseDetail: { releaseId: string };
  ListingHistory: { releaseId: string; platform: PlatformCode };
  AlertDetail: { groupId: string };
  RosterAlerts: undefined;
  /** Reopens `reportId`, or starts a report that is filled in from an alert group or a release. */
  ReportWizard: {
    reportId?: string;
    alertGroupId?: string;
    releaseId?: string;
  };
  SentReport: { reportId: string };
  MoveForm: { releaseId?: string; reason?: MoveReason };
  MoveDetail: { moveId: string };
  MonitoredPlatforms: undefined;
  Passkeys: undefined;
  Plan: undefined;
  DeleteAccount: undefined;
  /** A platform's or distributor's page in the in-app browser. */
  Browser: { url: string };
  /** A page of our website in the in-app browser, signed in. */
  Website: { page: WebPage; artistId?: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Name>;

export type AccountScreenProps<Name extends keyof AccountParamList> =
  NativeStackScreenProps<AccountParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    AccountScreenProps<'Home'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AccountParamList {}
  }
}
