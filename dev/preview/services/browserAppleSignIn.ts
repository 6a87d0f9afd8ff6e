import axios from 'axios';

import type { AppleCredential, AppleSignIn } from '@/platform/appleSignIn';

/** Gets its credential from the development server's stand-in for Apple. */
export function createBrowserAppleSignIn(baseURL: string): AppleSignIn {
  return {
    SystemButton: null,
    async requestCredential() {
      const response = await axios.post<AppleCredential>(
        '/dev/apple-credential',
        undefined,
        { baseURL },
      );
      return response.data;
    },
  };
}
