import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ApiSchemas } from '@/api/apiTypes';

export type AppleCredential = Omit<
  ApiSchemas['AppleSignInRequest'],
  'deviceId'
>;

export interface SystemButtonProps {
  isOnDarkBackground: boolean;
  cornerRadius: number;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export interface AppleSignIn {
  /** Apple's own button. Null where the system has none, as on Android. */
  SystemButton: ComponentType<SystemButtonProps> | null;
  /** Opens Apple's sign-in sheet. Resolves to null when the user closes it. */
  requestCredential(): Promise<AppleCredential | null>;
}
