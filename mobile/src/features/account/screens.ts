import type { ScreenMap } from '../../navigation/screenMap';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinRoomScreen } from './JoinRoomScreen';
import { LicenceScreen } from './LicenceScreen';
import { RoomsScreen } from './RoomsScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { TeamScreen } from './TeamScreen';
import { UnsentChangesScreen } from './UnsentChangesScreen';

export type AccountParamList = {
  ChangePassword: undefined;
  DeleteAccount: undefined;
  ForgotPassword: { email: string };
  JoinRoom: undefined;
  Licence: undefined;
  Rooms: undefined;
  ServerAddress: undefined;
  Settings: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Team: undefined;
  UnsentChanges: undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  ForgotPassword: ForgotPasswordScreen,
  JoinRoom: JoinRoomScreen,
  Licence: LicenceScreen,
  Rooms: RoomsScreen,
  ServerAddress: ServerAddressScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  Team: TeamScreen,
  UnsentChanges: UnsentChangesScreen,
};
