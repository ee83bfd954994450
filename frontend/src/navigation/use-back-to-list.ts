import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../hooks/messages';
import { type ScreenName, useScreenNavigation } from './screen';
import type { ScreenParams } from './screens';

type ListName = { [Name in ScreenName]: ScreenParams[Name] extends undefined ? Name : never }[ScreenName];

/** Leaves a form for its list, saying "Saved" or other words. */
export function useBackToList(list: ListName): (message?: string) => void {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  return (message = t('saved')) => {
    showToast(message);
    navigation.dispatch(StackActions.popTo(list));
  };
}
