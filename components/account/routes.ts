import { onDemand } from '../../controls/onDemand';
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
    screen: onDemand(() => import('./SignInScreen')),
  },
  ProveEmail: {
    path: 'account/email',
    title: 'Confirm email',
    screen: onDemand(() => import('./ProveEmailScreen')),
  },
  ChangePassword: {
    path: 'account/password',
    title: 'Change password',
    screen: onDemand(() => import('./ChangePasswordScreen')),
  },
  DeleteAccount: {
    path: 'account/delete',
    title: 'Delete account',
    screen: onDemand(() => import('./DeleteAccountScreen')),
  },
  Plans: {
    path: 'plans',
    title: 'Plans',
    screen: onDemand(() => import('../plans/PlansScreen')),
  },
  Credits: {
    path: 'credits',
    title: 'Credits',
    screen: onDemand(() => import('../settings/CreditsScreen')),
  },
};
