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

/** Leaves a form that several screens open for the one that did, or for its list if it was opened by its address. */
export function useBackToOpener(list: ListName): () => void {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  return () => {
    showToast(t('saved'));
    navigation.dispatch(navigation.getState().index > 0 ? StackActions.pop() : StackActions.replace(list));
  };
}
