import { lazy } from 'react';
import type { Routes } from '../navigation/routes';
import type { SignInParams } from './SignInScreen';

export type AccountRoutes = {
  SignIn: SignInParams;
  ProveEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  /** `feature` is what the user was trying to do. */
  Plans: { feature?: string } | undefined;
  Credits: undefined;
};

export const accountRoutes: Routes<AccountRoutes> = {
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    screen: lazy(() => import('./SignInScreen')),
  },
  ProveEmail: {
    path: 'account/email',
    title: 'Confirm email',
    screen: lazy(() => import('./ProveEmailScreen')),
  },
  ChangePassword: {
    path: 'account/password',
    title: 'Change password',
    screen: lazy(() => import('./ChangePasswordScreen')),
  },
  DeleteAccount: {
    path: 'account/delete',
    title: 'Delete account',
    screen: lazy(() => import('./DeleteAccountScreen')),
  },
  Plans: {
    path: 'plans',
    title: 'Plans',
    screen: lazy(() => import('../plans/PlansScreen')),
  },
  Credits: {
    path: 'credits',
    title: 'Credits',
    screen: lazy(() => import('../settings/CreditsScreen')),
  },
};
