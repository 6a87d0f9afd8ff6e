import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import type { SignInOrigin } from '@/navigation/routes';

/** Returns a function that confirms the sign-in and goes back to `origin`. */
export function useFinishSignIn(origin: SignInOrigin): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  return () => {
    showSnackbar({ text: t('account.signedIn') });
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(origin));
    }
  };
}
