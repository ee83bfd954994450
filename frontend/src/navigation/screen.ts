import type { Account, Permission, Person, Role } from '@batente/domain';
import type { IconName } from '@batente/ui';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { namespaces } from '../i18n/namespaces';
import type { ScreenParams } from './screens';

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

type Namespace = keyof typeof namespaces;
type TextKey = { [N in Namespace]: `${N}:${ParseKeys<N>}` }[Namespace];

type DrawerGroup =
  'personal' | 'overview' | 'attendance' | 'payroll' | 'people' | 'hiring' | 'company' | 'footer';

export interface Screen<Name extends ScreenName = ScreenName> {
  /** Its web address, such as `employees/:id`. */
  path: string;
  title: TextKey;
  component: ComponentType<ScreenProps<Name>>;
  access: Permission | readonly Role[] | ((person: Person, account: Pick<Account, 'hasBank'>) => boolean);
  /** Where Back leads when the screen was opened by its address. A screen has either this or a drawer item. */
  parent?: ScreenName;
  drawer?: {
    group: DrawerGroup;
    /** For a personal screen that shows HR other people. */
    groupForHr?: DrawerGroup;
    /** Lower comes first. */
    order: number;
    icon: IconName;
    /** How many things wait for the person there. */
    useCount?: () => number | undefined;
  };
}

export type Screens<Params> = { [Name in keyof Params & ScreenName]: Screen<Name> };

export function useScreenNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
