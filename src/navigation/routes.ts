import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Credentials, EmailCodePurpose} from '@sotto/lib/auth/credentials';
import type {Ad} from '@sotto/lib/services/ads';
import type {StudioParameters} from '@sotto/lib/stickers/useStickerSource';

export type TabRoutes = {
  Inbox: undefined;
  Prompts: undefined;
  Share: undefined;
  Studio: StudioParameters | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignUp: {email: string} | undefined;
  SignIn: {email: string} | undefined;
  PasswordReset: {email: string};
  EmailCode: {purpose: EmailCodePurpose; credentials: Credentials};
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Message: {messageId: string};
  Search: undefined;
  Headline: undefined;
  RewardVideo: {ad: Ad; rewardToken: string};
  ChangeHandle: undefined;
  FilteredWords: undefined;
  Pause: undefined;
  BlockedSenders: undefined;
  WebPairing: undefined;
  Notifications: undefined;
  Appearance: undefined;
  RemoveAds: undefined;
  About: undefined;
  Licenses: undefined;
  DeleteAccount: undefined;
};

export type StackPageProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
export type TabPageProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
