import type { RouteDefinition, StackRouteName } from '@/app/navigation/routeDefinition';

import { CreateAccountScreen } from './CreateAccountScreen';
import { JoinSchoolScreen } from './JoinSchoolScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const signedOutRoutes: RouteDefinition<StackRouteName>[] = [
  { name: 'SignIn', path: 'sign-in', titleKey: 'auth.signIn', component: SignInScreen },
  {
    name: 'CreateAccount',
    path: 'create-account',
    titleKey: 'auth.createAccountTitle',
    component: CreateAccountScreen,
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    titleKey: 'auth.reset.title',
    component: ResetPasswordScreen,
  },
];

export const joinRoutes: RouteDefinition<StackRouteName>[] = [
  { name: 'JoinSchool', path: 'join', titleKey: 'auth.join.title', component: JoinSchoolScreen },
];
