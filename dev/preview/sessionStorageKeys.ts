/** The preview's own keys in `sessionStorage`. Browser tests write `sessionToken` to sign in. */
export const sessionStorageKeys = {
  apiUrl: 'preview:apiUrl',
  sessionToken: 'preview:sessionToken',
};
