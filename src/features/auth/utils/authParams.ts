import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  ServerAddress: undefined;
  RequestReset: { email: string | null };
  RedeemCode: { purpose: 'reset' | 'invite'; email: string | null };
  CompanySetup: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> =
  NativeStackScreenProps<AuthParams, Name>;
