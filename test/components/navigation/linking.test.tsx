import { getLinkPath, getMemberState } from '@/app/navigation/linking';
import { getRoleRoutes } from '@/app/navigation/routeRegistry';

jest.mock('expo-linking', () => ({ createURL: () => 'stepbell://' }));
jest.mock('@/app/today/routes', () => ({
  todayRoutes: [{ name: 'Today', path: 'today', roles: ['admin', 'staff'] }],
}));
jest.mock('@/app/members/routes', () => ({
  memberRoutes: [{ name: 'Members', path: 'members', roles: ['admin'] }],
}));

const TODAY_STATE = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Today' }] } }] };

test('a deep link puts the tabs under its screen', () => {
  expect(getMemberState('/members', getRoleRoutes('admin'))).toMatchObject({
    routes: [{ name: 'Tabs' }, { name: 'Members' }],
  });
});

test('a route that the role may not open resolves to Today', () => {
  expect(getMemberState('/members', getRoleRoutes('staff'))).toEqual(TODAY_STATE);
});

test.each(['', '/', '/sign-in', '/%E0%A4'])('the unmatched path %j resolves to Today', (path) => {
  expect(getMemberState(path, getRoleRoutes('admin'))).toEqual(TODAY_STATE);
});

test('a link keeps its query string', () => {
  expect(getLinkPath('stepbell://students/mina?tab=goals')).toBe('students/mina?tab=goals');
});

test('an OAuth redirect is not a link', () => {
  expect(getLinkPath('app.stepbell:/oauthredirect?code=abc')).toBeNull();
});
