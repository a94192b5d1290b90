export { MemberNavigator as default } from '@/features/navigation/member-navigator';

// A screen opened by a deep link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
