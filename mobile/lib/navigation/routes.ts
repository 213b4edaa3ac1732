import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Something that only a member can do. A guest's intent is carried through Sign In. */
export type MemberIntent =
  | { type: 'saveBar'; barId: string }
  | { type: 'followEvent'; eventId: string }
  | { type: 'writeReview'; barId: string };

export type TabParams = {
  Map: undefined;
  Calendar: undefined;
  Guide: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Neighbourhoods: undefined;
  BarDetail: { barId: string };
  EventDetail: { eventId: string };
  SignIn: { intent?: MemberIntent } | undefined;
  ResetPassword: { email: string };
  About: undefined;
  ReviewEditor: { barId: string };
  PlanForm: { removedBarId: string } | undefined;
  NightPlan: undefined;
  EditProfile: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  EditorConsole: undefined;
  /** Without an id, each form creates a new item. */
  BarForm: { id?: string };
  EventForm: { id?: string };
  NeighbourhoodForm: { id?: string };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
